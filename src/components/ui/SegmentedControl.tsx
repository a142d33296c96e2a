import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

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
  const { fontScale } = useWindowDimensions();
  // Segments are equally wide, except that enlarged text needs the width that short labels leave.
  const minWidthPercent = Math.floor(100 / options.length / Math.max(1, fontScale)) - 1;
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
              { minWidth: `${minWidthPercent}%` },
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
