import { useAtomValue, type Atom } from 'jotai';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import {
  containsTime,
  getTimeFraction,
  type TimeRange,
} from '../../../services/analysis/timeRange';
import type { Reading } from '../../../types/session';
import { getAxisFraction, type ValueAxis } from '../../../utils/valueAxis';
import type { GraphSeries } from './graphSeries';

interface CursorProps {
  timeRange: TimeRange;
  axis: ValueAxis;
  series: GraphSeries;
  selectedReadingAtom: Atom<Reading>;
}

/** A line at the time of the selected reading, with a dot at its value. */
export function Cursor({
  timeRange,
  series,
  selectedReadingAtom,
  axis,
}: CursorProps): ReactElement | null {
  const { tw } = useTheme();
  const reading = useAtomValue(selectedReadingAtom);
  if (!containsTime(timeRange, reading.timeMs)) return null;

  const value = series.getValue(reading);
  const left = `${100 * getTimeFraction(timeRange, reading.timeMs)}%` as const;
  return (
    <>
      <View style={[tw`absolute inset-y-0 w-px bg-secondary opacity-70`, { left }]} />
      {value !== null && value >= axis.min && value <= axis.max && (
        <View
          style={[
            tw`absolute -ml-1 -mt-[5px] h-2.5 w-2.5 rounded-full border-2 border-surface bg-${series.tone}`,
            { left, top: `${100 * getAxisFraction(axis, value)}%` },
          ]}
        />
      )}
    </>
  );
}
