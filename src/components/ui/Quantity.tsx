import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../types/theme';
import { AppText, type TextVariant } from './AppText';

interface QuantityProps {
  value: string;
  unit: string;
  variant: TextVariant;
  unitVariant?: TextVariant;
  color?: ColorToken;
}

/** A number with its unit on the same baseline. */
export function Quantity({
  value,
  unit,
  variant,
  unitVariant = 'caption',
  color,
}: QuantityProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
      <AppText variant={variant} color={color} isNumeric>
        {value}
      </AppText>
      <AppText variant={unitVariant} color="secondary">
        {unit}
      </AppText>
    </View>
  );
}
