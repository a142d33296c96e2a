import { useAtomValue, type Atom } from 'jotai';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useFieldFormat } from '../../../hooks/useFieldFormat';
import { useTheme } from '../../../hooks/useTheme';
import type { GraphData } from '../../../services/analysis/graphData';
import type { Reading } from '../../../types/session';
import { computeValueAxis, getAxisFraction } from '../../../utils/valueAxis';
import { AppText } from '../../ui/AppText';
import { Quantity } from '../../ui/Quantity';
import { SeriesLabel } from '../../ui/SeriesLabel';
import { AXIS_FONT_SIZE, AxisLabel, VALUE_AXIS_WIDTH } from './AxisLabel';
import { Cursor } from './Cursor';
import { listValues, type GraphSeries } from './graphSeries';
import { SeriesChart } from './SeriesChart';

/** Keeps the sensor's noise from filling the panel when the field is constant. */
const MIN_AXIS_SPAN_NT = 200;
const MAIN_LAYOUT = { minTickCount: 3, style: { flexGrow: 2, minHeight: 96 } };
const SECONDARY_LAYOUT = { minTickCount: 2, style: { flexGrow: 1, minHeight: 52 } };

interface SeriesPanelProps {
  data: GraphData;
  series: GraphSeries;
  selectedReadingAtom: Atom<Reading>;
}

/** One series on its own scale. Memoized: a selection re-renders only the value and the cursor. */
export const SeriesPanel = memo(function SeriesPanel(props: SeriesPanelProps): ReactElement {
  const { data, series, selectedReadingAtom } = props;
  const { tw } = useTheme();
  const { t } = useTranslation('session');
  const formatField = useFieldFormat();
  const [size, setSize] = useState<LayoutRectangle | null>(null);

  const { minTickCount, style } = series.getReferenceValue ? MAIN_LAYOUT : SECONDARY_LAYOUT;
  const readings = data.segments.flat();
  const referenceValues = listValues(
    readings,
    (reading) => series.getReferenceValue?.(reading) ?? null,
  );
  const values = [...listValues(readings, series.getValue), ...referenceValues];
  const axis = computeValueAxis(values, { minSpan: MIN_AXIS_SPAN_NT, minTickCount });

  return (
    <>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <View style={tw`shrink flex-row flex-wrap items-center gap-x-3`}>
          <SeriesLabel label={t(`graph.series.${series.name}`)} color={series.tone} />
          {series.name === 'f' && referenceValues.length > 0 && <ModelLegend />}
        </View>
        <SelectedValue {...props} />
      </View>
      <View
        testID="series-plot"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[tw`my-1.5`, style, { marginLeft: VALUE_AXIS_WIDTH }]}
      >
        {size && (
          <>
            <Svg
              width={VALUE_AXIS_WIDTH}
              height={size.height + 2 * AXIS_FONT_SIZE}
              style={[tw`absolute`, { left: -VALUE_AXIS_WIDTH, top: -AXIS_FONT_SIZE }]}
            >
              {axis.ticks.map((tick) => (
                <AxisLabel
                  key={tick}
                  x={VALUE_AXIS_WIDTH - 5}
                  y={getAxisFraction(axis, tick) * size.height + 1.35 * AXIS_FONT_SIZE}
                  textAnchor="end"
                >
                  {formatField(tick, series.name)}
                </AxisLabel>
              ))}
            </Svg>
            <SeriesChart
              data={data}
              series={series}
              axis={axis}
              width={size.width}
              height={size.height}
            />
          </>
        )}
        <Cursor
          timeRange={data.timeRange}
          axis={axis}
          series={series}
          selectedReadingAtom={selectedReadingAtom}
        />
      </View>
    </>
  );
});

function ModelLegend(): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('session');
  return (
    <View style={tw`flex-row items-center gap-1.5`}>
      <Svg width={15} height={2}>
        <Line x2={15} y1={1} y2={1} stroke={colors.secondary} strokeDasharray={[3, 3]} />
      </Svg>
      <AppText variant="caption" color="secondary">
        {t('graph.modelF')}
      </AppText>
    </View>
  );
}

function SelectedValue({ series, selectedReadingAtom }: SeriesPanelProps): ReactElement {
  const { t } = useTranslation();
  const formatField = useFieldFormat();
  const value = series.getValue(useAtomValue(selectedReadingAtom));
  return (
    <Quantity
      value={formatField(value, series.name)}
      unit={t('nanotesla')}
      variant="captionStrong"
    />
  );
}
