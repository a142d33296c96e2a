import { useCallback, useMemo, useState } from 'react';

import { computeMedianOffset, type Quantity } from '../services/analysis/anomaly';
import type { SessionSnapshot, TaskOptions } from '../services/analysis/sessionSnapshot';
import {
  computeSessionStatistics,
  type SessionStatistics,
} from '../services/analysis/sessionStatistics';
import { useTask, type TaskState } from './useTask';

export interface SessionAnalysis {
  /** What the graph and the map show. The object changes only when its content does. */
  quantity: Quantity;
  setIsAnomalyShown: (isShown: boolean) => void;
  /** Null without model values. An estimate until the statistics are complete. */
  medianOffset: { valueNt: number; isEstimate: boolean } | null;
  isOffsetRemoved: boolean;
  setIsOffsetRemoved: (isRemoved: boolean) => void;
  /** What is subtracted from every anomaly. */
  offsetNt: number;
  statisticsTask: TaskState<SessionStatistics | null>;
  /** The statistics stream every chunk, so they start only when something shows them. */
  requestStatistics: () => void;
}

const TOTAL_FIELD: Quantity = { kind: 'f' };

export function useSessionAnalysis(snapshot: SessionSnapshot): SessionAnalysis {
  const [isAnomalyShown, setIsAnomalyShown] = useState(false);
  const [isOffsetRemoved, setIsOffsetRemoved] = useState(true);
  const [areStatisticsRequested, setAreStatisticsRequested] = useState(false);

  const computeStatistics = useCallback(
    (options: TaskOptions) => computeSessionStatistics(snapshot, options),
    [snapshot],
  );
  const statisticsTask = useTask(areStatisticsRequested ? computeStatistics : null);

  const estimatedOffsetNt = useMemo(
    () => computeMedianOffset(snapshot.representativeReadings),
    [snapshot],
  );
  const exactOffsetNt = statisticsTask.result?.anomalies?.medianOffsetNt;
  const medianOffsetNt = exactOffsetNt ?? estimatedOffsetNt;
  const offsetNt = isOffsetRemoved ? (medianOffsetNt ?? 0) : 0;
  const anomaly = useMemo((): Quantity => ({ kind: 'anomaly', offsetNt }), [offsetNt]);

  return {
    quantity: isAnomalyShown ? anomaly : TOTAL_FIELD,
    setIsAnomalyShown(isShown) {
      setIsAnomalyShown(isShown);
      if (isShown) setAreStatisticsRequested(true);
    },
    medianOffset:
      medianOffsetNt === null
        ? null
        : { valueNt: medianOffsetNt, isEstimate: exactOffsetNt === undefined },
    isOffsetRemoved,
    setIsOffsetRemoved,
    offsetNt,
    statisticsTask,
    requestStatistics: () => setAreStatisticsRequested(true),
  };
}
