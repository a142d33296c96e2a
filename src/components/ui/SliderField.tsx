import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface SliderFieldProps {
  label: string;
  value: number;
  range: { min: number; max: number };
  formatValue: (value: number) => string;
  /** Called when the user releases the thumb. The dragged value stays until it settles. */
  onCommit: (value: number) => Promise<void>;
}

/** A slider over whole numbers, with its label and value. */
export function SliderField({
  label,
  value,
  range,
  formatValue,
  onCommit,
}: SliderFieldProps): ReactElement {
  const { tw, colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueText = formatValue(draggedValue ?? value);

  async function commitValue(newValue: number): Promise<void> {
    await onCommit(newValue);
    setDraggedValue(null);
  }

  return (
    <View>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="heading" color="primary" isNumeric>
          {valueText}
        </AppText>
      </View>
      <Slider
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={1}
        tapToSeek
        minimumTrackTintColor={colors.primaryFill}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.primaryFill}
        onValueChange={setDraggedValue}
        onSlidingComplete={commitValue}
        style={tw`h-11`}
      />
    </View>
  );
}
