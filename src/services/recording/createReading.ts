import { computeCurrentModelField } from '../../geomagnetism/currentModel';
import type { FilteredField } from '../../geomagnetism/intervalFilter';
import { classifyQuality, computeDiffPct } from '../../geomagnetism/quality';
import type { AccuracyMode, LocationFix } from '../../types/location';
import type { NewReading } from '../../types/session';
import { selectLastKnownFix, selectRecordableFix } from '../position/fixRules';

export interface ReadingContext {
  /** The newest fix, of any age and accuracy. */
  fix: LocationFix | null;
  accuracyMode: AccuracyMode;
  /** Unix time of the end of the interval. */
  timeMs: number;
}

export function createReading(
  { z, h, f, sampleCount }: FilteredField,
  { fix, accuracyMode, timeMs }: ReadingContext,
): NewReading {
  const recordableFix = selectRecordableFix(fix, accuracyMode, timeMs);
  const lastKnownFix = selectLastKnownFix(fix, timeMs);
  const modelF = lastKnownFix && computeCurrentModelField(lastKnownFix, timeMs).fieldElements.f;
  const diffPct = modelF === null ? null : computeDiffPct(f, modelF);
  return {
    timeMs,
    lat: recordableFix?.lat ?? null,
    lon: recordableFix?.lon ?? null,
    altM: recordableFix?.altM ?? null,
    horizAccM: recordableFix?.horizAccM ?? null,
    z,
    h,
    f,
    modelF,
    diffPct,
    quality: classifyQuality(diffPct, sampleCount),
  };
}
