import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';

type QuantityName = 'f' | 'z' | 'h' | 'anomaly';

/** Returns a function that formats nT without the unit. An anomaly always shows its sign. */
export function useFieldFormat(): (value: number | null, quantityName: QuantityName) => string {
  const { t } = useTranslation();
  const { formatNumber, formatSignedNumber } = useFormatter();
  return (value, quantityName) => {
    if (value === null) return t('noValue');
    return quantityName === 'anomaly' ? formatSignedNumber(value) : formatNumber(value);
  };
}
