import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { computeGraticule } from '../../utils/graticule';
import type { MapCamera } from '../../utils/mapCamera';
import { AppText } from '../ui/AppText';

/** Over a town or a field, coordinates are long, and the scale bar says more. */
const MAX_FRACTION_DIGITS = 1;
const LABEL_SIZE = { width: 64, height: 16 };
/** Keeps the labels of parallels clear of the chip at the top and the labels at the bottom. */
const PARALLEL_MARGIN = { top: 52, bottom: 30 };

/** Latitudes along the left edge and longitudes along the bottom. */
export function GraticuleLabels({ camera }: { camera: MapCamera }): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation(['map', 'common']);
  const { formatNumber } = useFormatter();
  const { meridians, parallels, fractionDigits } = computeGraticule(camera);
  if (fractionDigits > MAX_FRACTION_DIGITS) return null;

  function renderLabel(
    degrees: number,
    hemisphere: 'north' | 'south' | 'east' | 'west',
    style: ViewStyle,
  ): ReactElement {
    const text = t('degrees', {
      value: formatNumber(Math.abs(degrees), fractionDigits),
      hemisphere: degrees % 180 === 0 ? '' : t(`common:hemisphere.${hemisphere}`),
    });
    return (
      <View key={`${degrees} ${hemisphere}`} style={[tw`absolute`, style]}>
        {/* The lines are a fixed distance apart, so larger text would overlap. */}
        <AppText
          variant="small"
          color="secondary"
          maxFontSizeMultiplier={1}
          style={tw`overflow-hidden rounded bg-surface px-0.5`}
        >
          {text}
        </AppText>
      </View>
    );
  }

  const { width, height } = LABEL_SIZE;
  return (
    <View testID="graticule-labels" pointerEvents="none" style={tw`absolute inset-0`}>
      {meridians
        .filter(({ position }) => position > width / 2 && position < camera.width - width / 2)
        .map(({ degrees, position }) =>
          renderLabel(degrees, degrees < 0 ? 'west' : 'east', {
            left: position - width / 2,
            bottom: 3,
            width,
            alignItems: 'center',
          }),
        )}
      {parallels
        .filter(
          ({ position }) =>
            position > PARALLEL_MARGIN.top && position < camera.height - PARALLEL_MARGIN.bottom,
        )
        .map(({ degrees, position }) =>
          renderLabel(degrees, degrees < 0 ? 'south' : 'north', {
            left: 4,
            top: position - height / 2,
          }),
        )}
    </View>
  );
}
