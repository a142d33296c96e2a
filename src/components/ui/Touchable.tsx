import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point target with pressed and disabled states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        tw.style('min-h-11 min-w-11', pressed && 'opacity-60', disabled && 'opacity-50'),
        style,
      ]}
      {...pressableProps}
    />
  );
}
