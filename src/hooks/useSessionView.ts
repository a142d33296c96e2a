import { atom, useSetAtom, type Atom } from 'jotai';
import { useMemo, useState } from 'react';

import type { SessionSnapshot } from '../services/analysis/sessionSnapshot';
import {
  containsTime,
  createTimeRange,
  getDurationMs,
  getFullTimeRange,
  type TimeRange,
} from '../services/analysis/timeRange';
import type { MeasuredField } from '../types/geomagnetism';
import type { Reading } from '../types/session';
import { findExtremes } from '../utils/findExtremes';
import { computeMedian } from '../utils/statistics';
import { useSessionAnalysis, type SessionAnalysis } from './useSessionAnalysis';
import { useWaypoints, type WaypointList } from './useWaypoints';

export type FieldComponent = keyof MeasuredField;

/** What the graph, the map and the summary of a session share. It outlasts a change of pane. */
export interface SessionView {
  snapshot: SessionSnapshot;
  analysis: SessionAnalysis;
  waypoints: WaypointList;
  /** An atom, so that scrubbing re-renders only the cursor and the values. */
  selectedReadingAtom: Atom<Reading>;
  /** Also moves a zoomed graph to the reading. */
  selectReading: (reading: Reading) => void;
  timeRange: TimeRange;
  isZoomed: boolean;
  /** Limits the range to the session. A duration of `Infinity` shows all of it. */
  showTimeRange: (centerMs: number, durationMs: number) => void;
  visibleComponents: Record<FieldComponent, boolean>;
  setComponentVisible: (component: FieldComponent, isVisible: boolean) => void;
  isHeatMap: boolean;
  setIsHeatMap: (isHeatMap: boolean) => void;
}

function findMostDeviantReading(readings: Reading[]): Reading {
  const medianF = computeMedian(readings.map((reading) => reading.f));
  return findExtremes(readings, (reading) => Math.abs(reading.f - medianF)).max;
}

/** `snapshot` must hold a reading. */
export function useSessionView(snapshot: SessionSnapshot): SessionView {
  const [selectedReadingAtom] = useState(() =>
    atom(findMostDeviantReading(snapshot.representativeReadings)),
  );
  const setSelectedReading = useSetAtom(selectedReadingAtom);
  const [visibleComponents, setVisibleComponents] = useState({ f: true, z: true, h: true });
  const [isHeatMap, setIsHeatMap] = useState(false);
  const [zoomedRange, setZoomedRange] = useState<TimeRange | null>(null);
  const fullRange = useMemo(() => getFullTimeRange(snapshot), [snapshot]);

  function showTimeRange(centerMs: number, durationMs: number): void {
    const range = createTimeRange(snapshot, centerMs, durationMs);
    setZoomedRange(getDurationMs(range) < getDurationMs(fullRange) ? range : null);
  }

  return {
    snapshot,
    analysis: useSessionAnalysis(snapshot),
    waypoints: useWaypoints(snapshot),
    selectedReadingAtom,
    selectReading(reading) {
      setSelectedReading(reading);
      if (zoomedRange && !containsTime(zoomedRange, reading.timeMs)) {
        showTimeRange(reading.timeMs, getDurationMs(zoomedRange));
      }
    },
    timeRange: zoomedRange ?? fullRange,
    isZoomed: zoomedRange !== null,
    showTimeRange,
    visibleComponents,
    setComponentVisible: (component, isVisible) =>
      setVisibleComponents({ ...visibleComponents, [component]: isVisible }),
    isHeatMap,
    setIsHeatMap,
  };
}
