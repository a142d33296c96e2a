import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';
import { IconCircle } from '../ui/IconCircle';

export function SensorUnavailable(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<IconCircle name="magnet-outline" tone="secondary" size={88} />}
      title={t('sensorUnavailable.title')}
      description={t('sensorUnavailable.description')}
      action={{
        label: t('sensorUnavailable.action'),
        icon: 'calculator-outline',
        onPress: () => navigation.navigate('Tabs', { screen: 'Calculator' }, { pop: true }),
      }}
    />
  );
}
