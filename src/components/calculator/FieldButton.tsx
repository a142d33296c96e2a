import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Touchable } from '../ui/Touchable';

interface FieldButtonProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** A button inside a text field, after the text. */
export function FieldButton({ label, onPress, children }: FieldButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={tw`self-stretch p-1`}>
      <View
        style={tw`grow items-center justify-center rounded-lg border border-border bg-surface px-1.5`}
      >
        {children}
      </View>
    </Touchable>
  );
}
