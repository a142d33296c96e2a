import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import {
  getFixAgeMs,
  isFixCurrent,
  MAX_HORIZONTAL_ERROR_M,
  selectLastKnownFix,
} from '../services/position/fixRules';
import { getLocationStatus, type LocationStatus } from '../services/position/locationStatus';
import { useCurrentTime } from './useCurrentTime';
import { useFormatter } from './useFormatter';
import { useActiveAccuracyMode } from './useLiveReadings';
import { useServices } from './useServices';

/** Only text, so that a memoized component ignores the tick that ages the fix. */
export interface LocationSummary {
  status: LocationStatus;
  description: string;
  /** Null without a current fix. */
  accuracy: string | null;
  /** Null unless the model is evaluated at a position that is not current. */
  lastKnownAge: string | null;
}

export function useLocationSummary(): LocationSummary {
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
  return {
    status,
    description: getDescription(),
    accuracy: accuracyM
      ? t('location.accuracy', { accuracy: formatDistance(Math.ceil(accuracyM)) })
      : null,
    lastKnownAge: isLastKnown ? formatDuration(getFixAgeMs(fix, timeMs)) : null,
  };
}
