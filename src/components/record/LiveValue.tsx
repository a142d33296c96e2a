import { atom, useAtomValue } from 'jotai';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { latestReadingAtom } from '../../hooks/useLiveReadings';
import type { MeasuredField } from '../../types/geomagnetism';
import type { TextVariant } from '../ui/AppText';
import { Quantity } from '../ui/Quantity';

interface LiveValueProps {
  element: keyof MeasuredField;
  variant: TextVariant;
  unitVariant: TextVariant;
}

export function LiveValue({ element, variant, unitVariant }: LiveValueProps): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { formatNumber } = useFormatter();
  const valueAtom = useMemo(
    () =>
      atom((get) => {
        const reading = get(latestReadingAtom);
        return reading && formatNumber(reading[element]);
      }),
    [element, formatNumber],
  );
  const value = useAtomValue(valueAtom);
  const name = t(`elements.${element}`);

  return (
    <View
      accessible
      aria-label={value === null ? t('noValueLabel', { name }) : t('valueLabel', { name, value })}
    >
      <Quantity
        value={value ?? t('common:noValue')}
        unit={t('common:nanotesla')}
        variant={variant}
        unitVariant={unitVariant}
        color={value === null ? 'secondary' : 'text'}
      />
    </View>
  );
}
