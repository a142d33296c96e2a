import type { Formatter } from '../services/localization/formatter';
import { useServices } from './useServices';

export function useFormatter(): Formatter {
  return useServices().formatter;
}
