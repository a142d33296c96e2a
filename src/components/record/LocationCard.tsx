import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationSummary, type LocationSummary } from '../../hooks/useLocationSummary';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import type { LocationStatus } from '../../services/position/locationStatus';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { LOCATION_STATUS_STYLES } from './locationStatusStyles';

export function LocationCard(): ReactElement {
  const summary = useLocationSummary();
  return <LocationCardContent {...summary} />;
}

const LocationCardContent = memo(function LocationCardContent({
  status,
  description,
  accuracy,
  lastKnownAge,
}: LocationSummary): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('record');
  const { position, platform } = useServices();
  const { icon, tone } = LOCATION_STATUS_STYLES[status];
  // None for `servicesOff`: the app's page in the system settings lacks that switch.
  const actions: Partial<Record<LocationStatus, () => void>> = {
    permissionNeeded: () => void position.requestAccess(),
    approximate: platform.device.openSystemSettings,
    denied: platform.device.openSystemSettings,
  };

  return (
    <Card style={tw`gap-2.5`}>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`location.${status}.title`)}
        description={description}
        descriptionVariant={status === 'located' ? 'mono' : 'caption'}
        accessory={accuracy && <Badge tone={tone} label={accuracy} />}
        onPress={actions[status]}
      />
      {lastKnownAge && (
        <AppText variant="caption" color="secondary" isNumeric>
          {t('location.lastKnown', { age: lastKnownAge })}
        </AppText>
      )}
    </Card>
  );
});
