import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCompassPoint } from '../../geomagnetism/heading';
import { useCompassValue } from '../../hooks/useCompass';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

export function HeadingReadout(): ReactElement {
  const { t } = useTranslation(['compass', 'common']);
  const { formatNumber } = useFormatter();
  const heading = useCompassValue('heading');
  const magneticHeading = useCompassValue('magneticHeading');
  const reference = useCompassValue('declination') === null ? 'magnetic' : 'true';

  if (heading === null || magneticHeading === null) {
    const caption = t('heading.waiting');
    return <Readout value={t('common:noValue')} point="" caption={caption} summary={caption} />;
  }

  const point = getCompassPoint(heading);
  const values = {
    heading: formatNumber(heading),
    magneticHeading: formatNumber(magneticHeading),
    pointName: t(`pointNames.${point}`),
  };
  return (
    <Readout
      value={t('degrees', { value: values.heading })}
      point={t(`points.${point}`)}
      caption={t(`heading.${reference}.caption`, values)}
      summary={t(`heading.${reference}.summary`, values)}
    />
  );
}

interface ReadoutProps {
  value: string;
  point: string;
  caption: string;
  /** For screen readers. */
  summary: string;
}

function Readout({ value, point, caption, summary }: ReadoutProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible role="summary" aria-label={summary}>
      {/* Fixed columns keep the degree sign in one position as the digit count changes. */}
      <View style={tw`flex-row items-baseline gap-1.5`}>
        <AppText variant="display" isNumeric style={tw`w-[58%] text-right`}>
          {value}
        </AppText>
        <AppText variant="value" color="secondary">
          {point}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary" isNumeric style={tw`text-center`}>
        {caption}
      </AppText>
    </View>
  );
}
