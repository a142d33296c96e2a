import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SensorUnavailable } from '../../src/components/field/SensorUnavailable';
import { TabHeader } from '../../src/components/navigation/TabHeader';
import { LocationBadge } from '../../src/components/record/LocationBadge';
import { RecordControls } from '../../src/components/record/RecordControls';
import { RecordDashboard } from '../../src/components/record/RecordDashboard';
import { Screen } from '../../src/components/ui/Screen';
import { useSensorAvailability } from '../../src/hooks/useSensorAvailability';

/** In a shorter window, the location card is scrolled out of view. */
const MIN_DASHBOARD_WINDOW_HEIGHT = 660;

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const availability = useSensorAvailability();
  const { height, fontScale } = useWindowDimensions();
  const hasLocationBadge =
    availability === 'available' && height < MIN_DASHBOARD_WINDOW_HEIGHT * fontScale;
  return (
    <Screen
      hasTabBar
      header={
        <TabHeader
          icon="pulse"
          title={t('tabs.record')}
          actions={hasLocationBadge && <LocationBadge />}
        />
      }
      footer={availability === 'available' && <RecordControls />}
    >
      {availability === 'available' && <RecordDashboard />}
      {availability === 'unavailable' && <SensorUnavailable />}
    </Screen>
  );
}
