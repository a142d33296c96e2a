import { LIVE_INTERVAL_MS, TRACE_DURATION_MS } from '../../hooks/useLiveReadings';
import type { NewReading } from '../../types/session';

/** A smaller range would magnify sensor noise until it looks like an anomaly. */
const MIN_RANGE_NT = 1500;
/** A model line farther than this from the trace is left out, because it would flatten the trace. */
const MAX_MODEL_DISTANCE_NT = 4000;
const MIN_GAP_MS = 4 * LIVE_INTERVAL_MS;

const TOP_MARGIN = 8;
const BOTTOM_MARGIN = 12;
/** Leaves room for the dot on the newest reading. */
const RIGHT_MARGIN = 7;

interface Point {
  x: number;
  y: number;
}

export interface TraceGeometry {
  linePath: string;
  areaPath: string;
  newestPoint: Point;
  /** Null when no model line is drawn. */
  modelY: number | null;
}

function splitAtGaps(readings: readonly NewReading[]): NewReading[][] {
  const segments: NewReading[][] = [];
  readings.forEach((reading, index) => {
    const followsGap = index === 0 || reading.timeMs - readings[index - 1].timeMs > MIN_GAP_MS;
    if (followsGap) segments.push([]);
    segments[segments.length - 1].push(reading);
  });
  return segments;
}

function formatPolyline(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join('L')}`;
}

/** Lays out at least one reading, oldest first, with the newest at the right edge. */
export function computeTraceGeometry(
  readings: readonly NewReading[],
  { width, height }: { width: number; height: number },
): TraceGeometry {
  const newestReading = readings[readings.length - 1];
  const { modelF } = newestReading;
  const values = readings.map(({ f }) => f);
  const hasModelLine =
    modelF !== null && values.some((f) => Math.abs(f - modelF) <= MAX_MODEL_DISTANCE_NT);
  if (hasModelLine) values.push(modelF);

  const [minF, maxF] = [Math.min(...values), Math.max(...values)];
  const range = Math.max(maxF - minF, MIN_RANGE_NT);
  const topF = (minF + maxF + range) / 2;
  const computeY = (f: number): number =>
    TOP_MARGIN + ((topF - f) / range) * (height - TOP_MARGIN - BOTTOM_MARGIN);
  const computePoint = ({ timeMs, f }: NewReading): Point => ({
    x: (1 - (newestReading.timeMs - timeMs) / TRACE_DURATION_MS) * (width - RIGHT_MARGIN),
    y: computeY(f),
  });

  const lines = splitAtGaps(readings).map((segment) => segment.map(computePoint));
  const areas = lines.map((points) => [
    { x: points[0].x, y: height },
    ...points,
    { x: points[points.length - 1].x, y: height },
  ]);
  return {
    linePath: lines.map(formatPolyline).join(''),
    areaPath: areas.map(formatPolyline).join(''),
    newestPoint: computePoint(newestReading),
    modelY: hasModelLine ? computeY(modelF) : null,
  };
}
