import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { ColorRamp } from '../../types/map';
import { getPaletteName, PALETTES } from '../../utils/colorRamps';
import { AppText } from '../ui/AppText';

/** Above this, the title does not fit between the two values. */
const MAX_INLINE_TITLE_FONT_SCALE = 1.3;

interface RampLegendProps {
  ramp: ColorRamp;
  /** The quantity and its unit: "Total field F, nT". */
  title: string;
  /** The values at the ends of the ramp. A diverging ramp shows them with their signs. */
  min: number;
  max: number;
}

export function RampLegend({ ramp, title, min, max }: RampLegendProps): ReactElement {
  const { tw, theme } = useTheme();
  const { t } = useTranslation('map');
  const { formatNumber, formatSignedNumber } = useFormatter();
  const formatValue = ramp === 'diverging' ? formatSignedNumber : formatNumber;
  const labels = { title, min: formatValue(min), max: formatValue(max) };
  const isTitleInline = useWindowDimensions().fontScale <= MAX_INLINE_TITLE_FONT_SCALE;
  const titleText = (
    <AppText variant="small" color="secondary" style={tw`shrink text-center`}>
      {title}
    </AppText>
  );

  return (
    <View accessible role="img" aria-label={t('legend', labels)} style={tw`gap-1`}>
      <View style={tw`h-2.5 flex-row overflow-hidden rounded-full`}>
        {PALETTES[getPaletteName(ramp, theme.name)].map((backgroundColor) => (
          <View key={backgroundColor} style={[tw`flex-1`, { backgroundColor }]} />
        ))}
      </View>
      <View style={tw`flex-row justify-between gap-2`}>
        <AppText variant="small" color="secondary" isNumeric>
          {labels.min}
        </AppText>
        {isTitleInline && titleText}
        <AppText variant="small" color="secondary" isNumeric>
          {labels.max}
        </AppText>
      </View>
      {!isTitleInline && titleText}
    </View>
  );
}
