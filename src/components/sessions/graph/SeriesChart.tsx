import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { FONT_FAMILIES } from '../../../constants/fonts';
import { useTheme } from '../../../hooks/useTheme';
import type { GraphData } from '../../../services/analysis/graphData';
import type { Reading } from '../../../types/session';
import type { ValueAxis } from '../../../utils/valueAxis';
import { AXIS_FONT_SIZE } from './AxisLabel';
import type { GraphSeries } from './graphSeries';

/**
 * In points: chart-kit's padding around a plot without axis labels. No prop sets it, and the cursor
 * and the axes rely on it, so a screen test fails when an upgrade changes it.
 */
const CHART_PADDING = { top: 16, right: 18, bottom: 12, left: 10 };

type ChartRow = {
  timeMs: number;
  value?: number | null;
  reference?: number | null;
  /** Set for a reading between two gaps, which no line shows. */
  isolatedValue?: number | null;
};

/** A row with only a reference value breaks the solid line, and continues the dashed one. */
function createRows({ timeRange, segments }: GraphData, series: GraphSeries): ChartRow[] {
  const createReferenceRow = (reading: Reading, timeMs = reading.timeMs): ChartRow => ({
    timeMs,
    reference: series.getReferenceValue?.(reading),
  });
  const readings = segments.flat();
  const segmentRows = segments.flatMap((segment) => [
    createReferenceRow(segment[0]),
    ...segment.map((reading) => ({
      ...createReferenceRow(reading),
      value: series.getValue(reading),
      isolatedValue: segment.length === 1 ? series.getValue(reading) : null,
    })),
  ]);
  // chart-kit takes the time domain from the rows.
  return [
    createReferenceRow(readings[0], timeRange.startMs),
    ...segmentRows,
    createReferenceRow(readings[readings.length - 1], timeRange.endMs),
  ];
}

interface SeriesChartProps {
  /** Holds at least one reading. */
  data: GraphData;
  series: GraphSeries;
  axis: ValueAxis;
  /** The size of the plot, which exactly covers the parent view. */
  width: number;
  height: number;
}

/** The grid and the lines. The labels are ours, because chart-kit's ticks crowd a short panel. */
export function SeriesChart({ data, series, axis, width, height }: SeriesChartProps): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('session');
  const { top, right, bottom, left } = CHART_PADDING;
  const color = colors[series.tone];

  return (
    <View pointerEvents="none" style={[tw`absolute`, { top: -top, left: -left }]}>
      <LineChart
        testID={`chart-${series.name}`}
        accessibilityLabel={t(`graph.series.${series.name}`)}
        width={left + width + right}
        height={top + height + bottom}
        data={createRows(data, series)}
        xKey="timeMs"
        series={[
          { yKey: 'reference', color: colors.secondary, strokeWidth: 1, strokeDasharray: [4, 4] },
          { yKey: 'value', color, strokeWidth: 1.5 },
          {
            yKey: 'isolatedValue',
            color,
            dot: { visible: true, radius: 2.5, fill: color, strokeWidth: 0 },
          },
        ]}
        yDomain={[axis.min, axis.max]}
        referenceLines={axis.ticks.map((y) => ({ y, color: colors.border }))}
        decimation={false}
        showDots={false}
        legend={false}
        labelStrategy="hide"
        formatXLabel={() => ''}
        formatYLabel={() => ''}
        yAxisLabelWidth={0}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          mutedText: colors.secondary,
          typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: AXIS_FONT_SIZE },
        }}
      />
    </View>
  );
}
