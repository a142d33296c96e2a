import type { ModelEdition, ModelField } from './geomagnetism';
import type { Coordinates } from './location';

export interface CalculationInput extends Coordinates {
  edition: ModelEdition;
  /** Height above the WGS 84 ellipsoid. */
  altKm: number;
  /** A `yyyy-MM-dd` calendar date without a time zone. */
  date: string;
}

export interface Calculation extends CalculationInput, ModelField {
  id: string;
  /** ISO time. */
  createdAt: string;
}
