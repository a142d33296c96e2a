import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompassValue } from '../../hooks/useCompass';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import type { CompassAccuracy } from '../../types/location';
import type { Tone } from '../../types/theme';
import { Card } from '../ui/Card';
import { Statistic } from '../ui/Statistic';

const ACCURACY_TONES: Record<CompassAccuracy | 'unknown', Tone> = {
  high: 'success',
  medium: 'warning',
  low: 'danger',
  unreliable: 'danger',
  unknown: 'secondary',
};

export function CompassDetailsCard(): ReactElement {
  const { tw } = useTheme();
  return (
    <Card style={tw`flex-row flex-wrap gap-x-1 gap-y-2 py-3`}>
      <DeclinationStatistic />
      {/* Wider than any value, so that changing digits do not move the next column. */}
      <View style={tw`min-w-[41%] max-w-full`}>
        <LevelStatistic />
      </View>
      <AccuracyStatistic />
    </Card>
  );
}

function DeclinationStatistic(): ReactElement {
  const { t } = useTranslation(['compass', 'common']);
  const { formatNumber } = useFormatter();
  const declination = useCompassValue('declination');
  const isUnreliable = useCompassValue('isDeclinationUnreliable');
  const value =
    declination === null
      ? t('common:noValue')
      : t(declination < 0 ? 'declination.west' : 'declination.east', {
          value: formatNumber(Math.abs(declination), 1),
        });
  return (
    <Statistic
      label={t('declination.label')}
      value={value}
      color={isUnreliable ? 'warning' : 'text'}
    />
  );
}

function LevelStatistic(): ReactElement {
  const { t } = useTranslation(['compass', 'common']);
  const { formatNumber } = useFormatter();
  const pitch = useCompassValue('pitch');
  const roll = useCompassValue('roll');
  const hasSensorData = useCompassValue('posture') !== null;
  // Tenths of a degree matter only near level.
  const formatAngle = (angle: number): string => formatNumber(angle, Math.abs(angle) < 10 ? 1 : 0);
  const value = hasSensorData
    ? t('level.value', { pitch: formatAngle(pitch), roll: formatAngle(roll) })
    : t('common:noValue');
  return <Statistic label={t('level.label')} value={value} />;
}

function AccuracyStatistic(): ReactElement {
  const { t } = useTranslation('compass');
  const accuracy = useCompassValue('accuracy') ?? 'unknown';
  return (
    <Statistic
      label={t('accuracy.label')}
      value={t(`accuracy.${accuracy}`)}
      color={ACCURACY_TONES[accuracy]}
    />
  );
}
