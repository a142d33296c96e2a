import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { SessionView } from '../../../hooks/useSessionView';
import { useTheme } from '../../../hooks/useTheme';
import type { NumberedWaypoint } from '../../../hooks/useWaypoints';
import type { GraphData } from '../../../services/analysis/graphData';
import {
  containsTime,
  getDurationMs,
  getFullTimeRange,
  getTimeAtFraction,
  getTimeFraction,
} from '../../../services/analysis/timeRange';
import { findExtremes } from '../../../utils/findExtremes';
import { clamp } from '../../../utils/numbers';
import { AppText } from '../../ui/AppText';
import { WaypointRow } from '../WaypointRow';
import { VALUE_AXIS_WIDTH } from './AxisLabel';
import type { GraphSeries } from './graphSeries';
import { GraphSlider } from './GraphSlider';
import { SeriesPanel } from './SeriesPanel';
import { TimeAxis } from './TimeAxis';
import { useGraphSummary } from './useGraphSummary';
import { WaypointFlags } from './WaypointFlags';

/** In points. A drag that goes this far sideways first scrubs; any other drag scrolls the screen. */
const DRAG_THRESHOLD = 8;

interface GraphPlotProps {
  view: SessionView;
  data: GraphData;
  seriesList: GraphSeries[];
}

/** The panels over their shared time axis, with the gestures and the waypoints. */
export function GraphPlot({ view, data, seriesList }: GraphPlotProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const summary = useGraphSummary(data, seriesList);
  const [plotWidth, setPlotWidth] = useState(0);
  const [selectedWaypointId, setSelectedWaypointId] = useState<string | null>(null);
  const { timeRange } = data;
  const readings = data.segments.flat();

  function selectNearestReading(timeMs: number): void {
    if (readings.length === 0) return;
    view.selectReading(findExtremes(readings, (reading) => Math.abs(reading.timeMs - timeMs)).min);
  }

  function toggleWaypoint({ id, timeMs }: NumberedWaypoint): void {
    setSelectedWaypointId(id === selectedWaypointId ? null : id);
    selectNearestReading(timeMs);
  }

  const getTimeAt = (x: number): number =>
    getTimeAtFraction(timeRange, (x - VALUE_AXIS_WIDTH) / plotWidth);
  const scrub = Gesture.Pan()
    .withTestId('graph-scrub')
    .runOnJS(true)
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => selectNearestReading(getTimeAt(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => selectNearestReading(getTimeAt(x)));
  const pinch = Gesture.Pinch()
    .withTestId('graph-pinch')
    .runOnJS(true)
    .onEnd(({ focalX, scale }) =>
      view.showTimeRange(getTimeAt(focalX), getDurationMs(timeRange) / scale),
    );

  // A waypoint can be older than the first reading or newer than the last.
  const fullRange = getFullTimeRange(view.snapshot);
  const flags = view.waypoints.items.flatMap((waypoint) => {
    const timeMs = clamp(waypoint.timeMs, fullRange.startMs, fullRange.endMs);
    if (!containsTime(timeRange, timeMs)) return [];
    return { waypoint, fraction: getTimeFraction(timeRange, timeMs) };
  });
  const selectedFlag = flags.find(({ waypoint }) => waypoint.id === selectedWaypointId);

  return (
    <>
      <GestureDetector gesture={Gesture.Race(scrub, pinch, tap)}>
        <View collapsable={false} style={tw`grow`}>
          {readings.length > 0 && seriesList.length > 0 ? (
            <GraphSlider view={view} summary={summary} readings={readings} seriesList={seriesList}>
              {seriesList.map((series) => (
                <SeriesPanel
                  key={series.name}
                  data={data}
                  series={series}
                  selectedReadingAtom={view.selectedReadingAtom}
                />
              ))}
            </GraphSlider>
          ) : (
            <View style={tw`min-h-48 grow items-center justify-center`}>
              <AppText color="secondary" style={tw`text-center`}>
                {t(seriesList.length === 0 ? 'graph.noSeries' : 'graph.noReadings')}
              </AppText>
            </View>
          )}
        </View>
      </GestureDetector>
      <View
        testID="time-axis"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
        style={{ marginLeft: VALUE_AXIS_WIDTH }}
      >
        <View aria-hidden>
          <TimeAxis timeRange={timeRange} width={plotWidth} />
        </View>
        {flags.length > 0 && (
          <WaypointFlags
            flags={flags}
            selectedWaypointId={selectedWaypointId}
            onPress={toggleWaypoint}
          />
        )}
      </View>
      {selectedFlag && (
        <View style={tw`mt-2 rounded-xl bg-background px-3 py-1`}>
          <WaypointRow waypoint={selectedFlag.waypoint} waypoints={view.waypoints} />
        </View>
      )}
    </>
  );
}
