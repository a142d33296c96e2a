import type { DecimalSeparator } from '../types/parsing';
import { useFormatter } from './useFormatter';

/** The separator that the device's numeric keypad offers. */
export function useDecimalSeparator(): DecimalSeparator {
  return useFormatter().formatNumber(0.5, 1).includes(',') ? ',' : '.';
}
