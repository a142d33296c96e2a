import type { AccuracyMode, LocationFix } from '../../types/location';
import { isFixCurrent, selectRecordableFix } from './fixRules';
import type { LocationAccess } from './positionService';

/** What keeps readings from having positions until the user changes it. */
export type AccessProblem = 'servicesOff' | 'permissionNeeded' | 'denied' | 'approximate';

export type LocationStatus = AccessProblem | 'noFix' | 'inaccurate' | 'located';

export function findAccessProblem(access: LocationAccess): AccessProblem | null {
  // First, because iOS reports the permission as denied while location services are off.
  if (!access.areServicesEnabled) return 'servicesOff';
  if (access.status !== 'granted') return access.canAskAgain ? 'permissionNeeded' : 'denied';
  return access.isApproximate ? 'approximate' : null;
}

export function getLocationStatus(
  access: LocationAccess | null,
  fix: LocationFix | null,
  accuracyMode: AccuracyMode,
  timeMs: number,
): LocationStatus {
  const accessProblem = access && findAccessProblem(access);
  if (accessProblem) return accessProblem;
  if (selectRecordableFix(fix, accuracyMode, timeMs)) return 'located';
  return fix && isFixCurrent(fix, timeMs) ? 'inaccurate' : 'noFix';
}
