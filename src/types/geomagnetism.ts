export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export type ModelEdition = 'WMM2015' | 'WMM2020' | 'WMM2025';

/** Angles are in degrees and intensities in nT. `x` points to true north, `y` east, `z` down. */
export interface FieldElements {
  decl: number;
  incl: number;
  f: number;
  h: number;
  x: number;
  y: number;
  z: number;
}

export interface ModelField {
  fieldElements: FieldElements;
  yearlyChange: FieldElements;
  uncertainty: FieldElements;
}

/** What a phone can measure, in nT: the downward component, horizontal and total intensity. */
export interface MeasuredField {
  z: number;
  h: number;
  f: number;
}

export type Quality = 'good' | 'fair' | 'poor';
