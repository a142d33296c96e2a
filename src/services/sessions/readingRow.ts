import { z } from 'zod';

import { computeDiffPct } from '../../geomagnetism/quality';
import type { Quality } from '../../types/geomagnetism';
import type { NewReading, Reading } from '../../types/session';

/** A stored reading, about 70 bytes as JSON. Every value is an integer; fields are in nT. */
export type ReadingRow = [
  timeMs: number,
  z: number,
  h: number,
  f: number,
  qualityCode: number,
  modelF: number | null,
  latMicrodegrees: number | null,
  lonMicrodegrees: number | null,
  altDecimeters: number | null,
  horizAccDecimeters: number | null,
];

export const TIME_COLUMN = 0;
export const F_COLUMN = 3;
const QUALITY_COLUMN = 4;
const FIRST_NULLABLE_COLUMN = 5;
const COLUMN_COUNT = 10;
const QUALITY_BY_CODE: readonly Quality[] = ['good', 'fair', 'poor'];
const MICRODEGREES_PER_DEGREE = 1e6;
const DECIMETERS_PER_METER = 10;

function isReadingRow(row: unknown): boolean {
  return (
    Array.isArray(row) &&
    row.length === COLUMN_COUNT &&
    row.every(
      (value, column) =>
        Number.isSafeInteger(value) || (value === null && column >= FIRST_NULLABLE_COLUMN),
    ) &&
    QUALITY_BY_CODE[row[QUALITY_COLUMN]] !== undefined
  );
}

// A predicate, because `z.tuple` allocates a result for each value of up to 200,000 rows.
export const readingRowSchema = z.custom<ReadingRow>(isReadingRow);

function encodeFixedPoint(value: number | null, scale: number): number | null {
  return value === null ? null : Math.round(value * scale);
}

function decodeFixedPoint(value: number | null, scale: number): number | null {
  return value === null ? null : value / scale;
}

/** Throws for a value that is not finite, which JSON would store as null. */
export function encodeReading(reading: NewReading): ReadingRow {
  const row: ReadingRow = [
    Math.round(reading.timeMs),
    Math.round(reading.z),
    Math.round(reading.h),
    Math.round(reading.f),
    QUALITY_BY_CODE.indexOf(reading.quality),
    encodeFixedPoint(reading.modelF, 1),
    encodeFixedPoint(reading.lat, MICRODEGREES_PER_DEGREE),
    encodeFixedPoint(reading.lon, MICRODEGREES_PER_DEGREE),
    encodeFixedPoint(reading.altM, DECIMETERS_PER_METER),
    encodeFixedPoint(reading.horizAccM, DECIMETERS_PER_METER),
  ];
  if (!isReadingRow(row)) {
    throw new RangeError(`Reading has a value that is not finite: timeMs=${reading.timeMs}`);
  }
  return row;
}

export function decodeReading(row: ReadingRow, sequence: number): Reading {
  const [timeMs, z, h, f, qualityCode, modelF, lat, lon, altitude, accuracy] = row;
  return {
    sequence,
    timeMs,
    z,
    h,
    f,
    modelF,
    diffPct: modelF === null ? null : computeDiffPct(f, modelF),
    quality: QUALITY_BY_CODE[qualityCode],
    lat: decodeFixedPoint(lat, MICRODEGREES_PER_DEGREE),
    lon: decodeFixedPoint(lon, MICRODEGREES_PER_DEGREE),
    altM: decodeFixedPoint(altitude, DECIMETERS_PER_METER),
    horizAccM: decodeFixedPoint(accuracy, DECIMETERS_PER_METER),
  };
}
