import { useTranslation } from 'react-i18next';

import type { FieldElements, ModelField } from '../types/geomagnetism';
import { ANGLE_FRACTION_DIGITS } from './useCalculationText';
import { useFormatter } from './useFormatter';

export type ElementKey = keyof FieldElements;

interface ElementText {
  name: string;
  /** `52,252 nT` */
  value: string;
  /** `± 152`. Here and in `yearlyChange`, the table has no room for `nT`. */
  uncertainty: string;
  /** `−114` */
  yearlyChange: string;
  /** `± 152 nT · −114 nT a year` */
  uncertaintyAndChange: string;
  /** All of the above, for screen readers. */
  summary: string;
}

export function useElementText(field: ModelField, key: ElementKey): ElementText {
  const { t } = useTranslation('calculator');
  const { formatNumber, formatSignedNumber } = useFormatter();
  const isAngle = key === 'decl' || key === 'incl';
  const fractionDigits = isAngle ? ANGLE_FRACTION_DIGITS : 0;
  const addUnit = (value: string): string => t(isAngle ? 'degrees' : 'intensity', { value });

  const uncertainty = formatNumber(field.uncertainty[key], fractionDigits);
  const yearlyChange = formatSignedNumber(field.yearlyChange[key], fractionDigits);
  const parts = {
    name: t(`elements.${key}`),
    value: addUnit(formatNumber(field.fieldElements[key], fractionDigits)),
    uncertainty: addUnit(uncertainty),
    yearlyChange: addUnit(yearlyChange),
  };

  return {
    name: parts.name,
    value: parts.value,
    uncertainty: t('uncertainty', { value: isAngle ? parts.uncertainty : uncertainty }),
    yearlyChange: isAngle ? parts.yearlyChange : yearlyChange,
    uncertaintyAndChange: t('uncertaintyAndChange', parts),
    summary: t('elementSummary', parts),
  };
}
