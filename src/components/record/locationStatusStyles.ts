import type { LocationStatus } from '../../services/position/locationStatus';
import type { Tone } from '../../types/theme';
import type { IconName } from '../ui/Icon';

export const LOCATION_STATUS_STYLES: Record<LocationStatus, { icon: IconName; tone: Tone }> = {
  located: { icon: 'location', tone: 'success' },
  inaccurate: { icon: 'location-outline', tone: 'warning' },
  noFix: { icon: 'locate-outline', tone: 'warning' },
  permissionNeeded: { icon: 'navigate-outline', tone: 'warning' },
  approximate: { icon: 'radio-outline', tone: 'warning' },
  denied: { icon: 'ban-outline', tone: 'danger' },
  servicesOff: { icon: 'power-outline', tone: 'danger' },
};
