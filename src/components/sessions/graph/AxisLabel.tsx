import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-svg';

import { FONT_FAMILIES } from '../../../constants/fonts';
import { useTheme } from '../../../hooks/useTheme';

export const AXIS_FONT_SIZE = 12;
/** The room left of every plot, for the labels of its value axis. */
export const VALUE_AXIS_WIDTH = 52;

export function AxisLabel(textProps: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      fill={colors.secondary}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={AXIS_FONT_SIZE}
      {...textProps}
    />
  );
}
