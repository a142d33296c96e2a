import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { liveReadingsAtom, TRACE_DURATION_MS } from '../../hooks/useLiveReadings';
import { useTheme } from '../../hooks/useTheme';
import { computeTraceGeometry } from './computeTraceGeometry';

const GRID_LINE_FRACTIONS = [0.25, 0.5, 0.75, 1];

/** F over the last minute, with the model's F dashed. It takes the height that the screen has left. */
export function FieldTrace(): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('record');
  const { formatNumber } = useFormatter();
  const readings = useAtomValue(liveReadingsAtom);
  const [size, setSize] = useState({ width: 0, height: 0 });

  const geometry = readings.length > 0 ? computeTraceGeometry(readings, size) : null;
  const values = readings.map(({ f }) => f);
  const summary = geometry
    ? t('trace.summary', {
        seconds: TRACE_DURATION_MS / 1000,
        min: formatNumber(Math.min(...values)),
        max: formatNumber(Math.max(...values)),
      })
    : t('trace.empty');

  const getHorizontalLine = (y: number): Record<'x1' | 'x2' | 'y1' | 'y2', number> => ({
    x1: 0,
    x2: size.width,
    y1: y,
    y2: y,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={tw`min-h-14 grow`}
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
    >
      <Svg width={size.width} height={size.height} style={tw`absolute`}>
        {GRID_LINE_FRACTIONS.map((fraction) => (
          <Line
            key={fraction}
            {...getHorizontalLine(fraction * size.height - 0.5)}
            stroke={colors.track}
          />
        ))}
        {geometry && (
          <>
            <Path d={geometry.areaPath} fill={colors.primary} fillOpacity={0.1} />
            {geometry.modelY !== null && (
              <Line
                {...getHorizontalLine(geometry.modelY)}
                stroke={colors.secondary}
                strokeDasharray="4 4"
              />
            )}
            <Path
              d={geometry.linePath}
              fill="none"
              stroke={colors.primary}
              strokeWidth={1.75}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
            <Circle
              cx={geometry.newestPoint.x}
              cy={geometry.newestPoint.y}
              r={4.5}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
