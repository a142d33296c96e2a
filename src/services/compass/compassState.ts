import { millisecondsInMinute } from 'date-fns/constants';

import { combineAccuracy, detectInterference } from '../../geomagnetism/compassAccuracy';
import { computeCurrentModelField } from '../../geomagnetism/currentModel';
import { isDeclinationUnreliable, isModelExpired } from '../../geomagnetism/editions';
import { convertMagneticToTrue, roundHeading } from '../../geomagnetism/heading';
import { MAX_LEVEL_TILT_DEG } from '../../geomagnetism/level';
import type { CompassState, Orientation } from '../../types/compass';
import type { CompassAccuracy, LocationFix } from '../../types/location';
import { roundTo } from '../../utils/numbers';
import { getFixAgeMs, isFixCurrent, selectLastKnownFix } from '../position/fixRules';

export interface CompassInputs {
  orientation: Orientation | null;
  isSensorSilent: boolean;
  systemAccuracy: CompassAccuracy | null;
  lastFix: LocationFix | null;
  timeMs: number;
}

export function computeCompassState({
  orientation,
  isSensorSilent,
  systemAccuracy,
  lastFix,
  timeMs,
}: CompassInputs): CompassState {
  const fix = selectLastKnownFix(lastFix, timeMs);
  const model = fix && computeCurrentModelField(fix, timeMs).fieldElements;
  const dialHeading =
    orientation && convertMagneticToTrue(orientation.magneticHeading, model?.decl ?? 0);
  const tilt = roundTo(orientation?.tilt ?? 0, 1);
  const hasInterference =
    orientation !== null && model !== null && detectInterference(orientation.f, model.f);

  return {
    heading: dialHeading === null ? null : roundHeading(dialHeading),
    dialHeading,
    magneticHeading: orientation && roundHeading(orientation.magneticHeading),
    pitch: roundTo(orientation?.pitch ?? 0, 1),
    roll: roundTo(orientation?.roll ?? 0, 1),
    tilt,
    posture: orientation?.posture ?? null,
    isLevel: orientation !== null && tilt <= MAX_LEVEL_TILT_DEG,
    isSensorSilent,
    declination: model && roundTo(model.decl, 1),
    isDeclinationUnreliable: model !== null && isDeclinationUnreliable(model.h),
    positionAgeMs: fix && !isFixCurrent(fix, timeMs) ? getRoundedAgeMs(fix, timeMs) : null,
    isModelExpired: isModelExpired(timeMs),
    accuracy: isSensorSilent ? null : combineAccuracy(systemAccuracy, hasInterference),
    hasInterference,
  };
}

function getRoundedAgeMs(fix: LocationFix, timeMs: number): number {
  return Math.round(getFixAgeMs(fix, timeMs) / millisecondsInMinute) * millisecondsInMinute;
}
