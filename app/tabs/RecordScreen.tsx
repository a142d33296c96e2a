import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SensorUnavailable } from '../../src/components/field/SensorUnavailable';
import { TabHeader } from '../../src/components/navigation/TabHeader';
import { RecordControls } from '../../src/components/record/RecordControls';
import { RecordDashboard } from '../../src/components/record/RecordDashboard';
import { Screen } from '../../src/components/ui/Screen';
import { useSensorAvailability } from '../../src/hooks/useSensorAvailability';

export function RecordScreen(): ReactElement {
  const { t } = useTranslation();
  const availability = useSensorAvailability();
  return (
    <Screen
      hasTabBar
      header={<TabHeader icon="pulse" title={t('tabs.record')} />}
      footer={availability === 'available' && <RecordControls />}
    >
      {availability === 'available' && <RecordDashboard />}
      {availability === 'unavailable' && <SensorUnavailable />}
    </Screen>
  );
}
