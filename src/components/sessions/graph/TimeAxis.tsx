import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import Svg, { G } from 'react-native-svg';

import { useFormatter } from '../../../hooks/useFormatter';
import {
  getDurationMs,
  getTimeAtFraction,
  type TimeRange,
} from '../../../services/analysis/timeRange';
import { clamp } from '../../../utils/numbers';
import { AXIS_FONT_SIZE, AxisLabel } from './AxisLabel';

const LINE_HEIGHT = 16;
const MAX_LABEL_COUNT = 5;
/** In points: the width of a label's character, and its share of the space between labels. */
const CHARACTER_SPACING = 12;
/** The labels of a shorter range show seconds. */
const MIN_MINUTE_RANGE_MS = 10 * 60_000;

interface TimeAxisProps {
  timeRange: TimeRange;
  width: number;
}

function getTextAnchor(fraction: number): 'start' | 'middle' | 'end' {
  if (fraction === 0) return 'start';
  return fraction === 1 ? 'end' : 'middle';
}

/** Evenly spaced times, with their dates when the range spans several days. */
export function TimeAxis({ timeRange, width }: TimeAxisProps): ReactElement {
  const { formatTime, formatTimeWithSeconds, formatDayAndMonth } = useFormatter();
  const formatLabel =
    getDurationMs(timeRange) < MIN_MINUTE_RANGE_MS ? formatTimeWithSeconds : formatTime;
  const hasDates = !isSameDay(timeRange.startMs, timeRange.endMs);
  const labelSpacing = formatLabel(timeRange.endMs).length * CHARACTER_SPACING;
  const length = clamp(Math.floor(width / labelSpacing) + 1, 2, MAX_LABEL_COUNT);

  return (
    <Svg width={width} height={hasDates ? 2 * LINE_HEIGHT : LINE_HEIGHT}>
      {Array.from({ length }, (_, index) => {
        const fraction = index / (length - 1);
        const timeMs = getTimeAtFraction(timeRange, fraction);
        const position = { x: fraction * width, textAnchor: getTextAnchor(fraction) };
        return (
          <G key={index}>
            <AxisLabel {...position} y={AXIS_FONT_SIZE}>
              {formatLabel(timeMs)}
            </AxisLabel>
            {hasDates && (
              <AxisLabel {...position} y={AXIS_FONT_SIZE + LINE_HEIGHT}>
                {formatDayAndMonth(timeMs)}
              </AxisLabel>
            )}
          </G>
        );
      })}
    </Svg>
  );
}
