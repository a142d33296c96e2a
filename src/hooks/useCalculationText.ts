import { useTranslation } from 'react-i18next';

import type { Calculation } from '../types/calculation';
import { roundTo } from '../utils/numbers';
import { preventLineBreaks } from '../utils/preventLineBreaks';
import { useFormatter } from './useFormatter';

export const ANGLE_FRACTION_DIGITS = 2;

interface CalculationText {
  /** `40.0000°N 105.0000°W` */
  position: string;
  /** `0 km`, `1.655 km` */
  altitude: string;
  /** `1 Jan 2017` */
  date: string;
  /** `+8.35°` */
  declination: string;
  /** `E` */
  declinationSide: string;
  /** `Magnetic north is 8.35° east of true north.` */
  declinationOffset: string;
}

/** The texts that the result and a History row share. */
export function useCalculationText(calculation: Calculation): CalculationText {
  const { t } = useTranslation(['calculator', 'common']);
  const { formatCoordinates, formatCalendarDate, formatNumber, formatSignedNumber } =
    useFormatter();
  const { decl } = calculation.fieldElements;
  const side = decl < 0 ? 'west' : 'east';
  const altKm = roundTo(calculation.altKm, 3);
  const altitudeFractionDigits = String(altKm).split('.')[1]?.length ?? 0;

  return {
    position: formatCoordinates(calculation),
    altitude: preventLineBreaks(
      t('common:distance.kilometers', { value: formatNumber(altKm, altitudeFractionDigits) }),
    ),
    date: preventLineBreaks(formatCalendarDate(calculation.date)),
    declination: t('degrees', { value: formatSignedNumber(decl, ANGLE_FRACTION_DIGITS) }),
    declinationSide: t(`common:hemisphere.${side}`),
    declinationOffset: t(`declinationOffset.${side}`, {
      value: formatNumber(Math.abs(decl), ANGLE_FRACTION_DIGITS),
    }),
  };
}
