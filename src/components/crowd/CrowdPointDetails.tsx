import type { CrowdPoint } from '@isogon/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Quantity } from '../ui/Quantity';

/** The finest cell is 0.01° wide, and its center has one more decimal. */
const COORDINATE_FRACTION_DIGITS = 3;

export function CrowdPointDetails({ point }: { point: CrowdPoint }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation(['crowd', 'common']);
  const { formatNumber, formatCoordinates, formatCalendarDate } = useFormatter();
  // `t` is the start of a UTC day, which in local time can fall on the day before.
  const date = formatCalendarDate(point.t.slice(0, 'yyyy-MM-dd'.length));

  return (
    <View accessible aria-live="polite">
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <Quantity variant="value" value={formatNumber(point.f)} unit={t('common:nanotesla')} />
        <AppText variant="mono" color="secondary">
          {formatCoordinates(point, COORDINATE_FRACTION_DIGITS)}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary" isNumeric>
        {t('point.components', { z: formatNumber(point.z), h: formatNumber(point.h) })}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('point.newest', { date })}
      </AppText>
    </View>
  );
}
