import { useAtomValue } from 'jotai';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useActiveAccuracyMode } from '../../hooks/useLiveReadings';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import {
  getFixAgeMs,
  isFixCurrent,
  MAX_HORIZONTAL_ERROR_M,
  selectLastKnownFix,
} from '../../services/position/fixRules';
import { getLocationStatus, type LocationStatus } from '../../services/position/locationStatus';
import type { Tone } from '../../types/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const STATUS_STYLES: Record<LocationStatus, { icon: IconName; tone: Tone }> = {
  located: { icon: 'location', tone: 'success' },
  inaccurate: { icon: 'location-outline', tone: 'warning' },
  noFix: { icon: 'locate-outline', tone: 'warning' },
  permissionNeeded: { icon: 'navigate-outline', tone: 'primary' },
  approximate: { icon: 'radio-outline', tone: 'warning' },
  denied: { icon: 'ban-outline', tone: 'danger' },
  servicesOff: { icon: 'power-outline', tone: 'danger' },
};

export function LocationCard(): ReactElement {
  const { position } = useServices();
  const { t } = useTranslation('record');
  const { formatCoordinates, formatDistance, formatDuration } = useFormatter();
  const accuracyMode = useActiveAccuracyMode();
  const access = useAtomValue(position.accessAtom);
  const timeMs = useCurrentTime(1000);
  const fix = selectLastKnownFix(useAtomValue(position.lastFixAtom), timeMs);
  const status = getLocationStatus(access, fix, accuracyMode, timeMs);

  function getDescription(): string {
    if (status === 'located') return fix ? formatCoordinates(fix) : '';
    const limit = formatDistance(MAX_HORIZONTAL_ERROR_M[accuracyMode]);
    return t(`location.${status}.description`, { limit });
  }

  const accuracyM = status === 'located' || status === 'inaccurate' ? fix?.horizAccM : null;
  const isLastKnown = fix !== null && !isFixCurrent(fix, timeMs);
  return (
    <LocationCardContent
      status={status}
      description={getDescription()}
      accuracy={accuracyM ? formatDistance(Math.ceil(accuracyM)) : null}
      lastKnownAge={isLastKnown ? formatDuration(getFixAgeMs(fix, timeMs)) : null}
    />
  );
}

interface LocationCardContentProps {
  status: LocationStatus;
  description: string;
  accuracy: string | null;
  lastKnownAge: string | null;
}

/** Takes only text, so the tick that ages the fix re-renders nothing until the text changes. */
const LocationCardContent = memo(function LocationCardContent({
  status,
  description,
  accuracy,
  lastKnownAge,
}: LocationCardContentProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('record');
  const { position, platform } = useServices();
  const { icon, tone } = STATUS_STYLES[status];
  const actions: Partial<Record<LocationStatus, () => void>> = {
    permissionNeeded: () => void position.requestAccess(),
    approximate: platform.device.openSystemSettings,
    denied: platform.device.openSystemSettings,
    servicesOff: platform.device.openSystemSettings,
  };

  return (
    <Card style={tw`gap-2.5`}>
      <ListRow
        icon={icon}
        tone={tone}
        title={t(`location.${status}.title`)}
        description={description}
        descriptionVariant={status === 'located' ? 'mono' : 'caption'}
        accessory={accuracy && <Badge tone={tone} label={t('location.accuracy', { accuracy })} />}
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
