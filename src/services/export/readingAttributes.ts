import type { Reading } from '../../types/session';
import { roundTo } from '../../utils/numbers';

export type AttributeValue = string | number | null;

export function formatUtcTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The values of a reading under their exported names, which are the same in every format. */
export const READING_ATTRIBUTES = {
  time_utc: ({ timeMs }) => formatUtcTimestamp(timeMs),
  lat: ({ lat }) => lat,
  lon: ({ lon }) => lon,
  alt_m: ({ altM }) => altM,
  horiz_acc_m: ({ horizAccM }) => horizAccM,
  z_nt: ({ z }) => z,
  h_nt: ({ h }) => h,
  f_nt: ({ f }) => f,
  model_f_nt: ({ modelF }) => modelF,
  f_minus_model_nt: ({ f, modelF }) => (modelF === null ? null : f - modelF),
  diff_pct: ({ diffPct }) => (diffPct === null ? null : roundTo(diffPct, 2)),
  quality: ({ quality }) => quality,
} satisfies Record<string, (reading: Reading) => AttributeValue>;

export type AttributeName = keyof typeof READING_ATTRIBUTES;

/** The attributes of a GeoJSON or KML reading, whose position is its geometry. */
export const FEATURE_ATTRIBUTE_NAMES = (Object.keys(READING_ATTRIBUTES) as AttributeName[]).filter(
  (name) => name !== 'lat' && name !== 'lon',
);
