import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveCompass } from '../../src/components/compass/LiveCompass';
import { SensorUnavailable } from '../../src/components/field/SensorUnavailable';
import { TabHeader } from '../../src/components/navigation/TabHeader';
import { KpCard } from '../../src/components/space-weather/KpCard';
import { LoadingState } from '../../src/components/ui/LoadingState';
import { Screen } from '../../src/components/ui/Screen';
import { useSensorAvailability } from '../../src/hooks/useSensorAvailability';

export function CompassScreen(): ReactElement {
  const { t } = useTranslation();
  const sensorAvailability = useSensorAvailability();
  return (
    <Screen hasTabBar header={<TabHeader icon="compass" title={t('tabs.compass')} />}>
      {sensorAvailability === 'checking' && <LoadingState label={t('loading')} />}
      {sensorAvailability === 'unavailable' && <SensorUnavailable />}
      {sensorAvailability === 'available' && <LiveCompass />}
      <KpCard />
    </Screen>
  );
}
