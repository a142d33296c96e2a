import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap rounded-xl bg-track`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={tw.style(
              'grow items-center justify-center rounded-xl border px-1',
              isSelected ? 'border-primary bg-surface' : 'border-track',
              { minWidth: `${Math.floor(100 / options.length) - 1}%` },
            )}
          >
            <AppText variant="captionStrong" color={isSelected ? 'primary' : 'secondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
