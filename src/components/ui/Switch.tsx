import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';

import { useEasedValue } from '../../hooks/useEasedValue';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, isOn, onChange, isDisabled = false }: SwitchProps): ReactElement {
  const { tw } = useTheme();
  const translateX = useEasedValue(isOn ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={tw`justify-center`}
    >
      <View
        style={tw.style('h-7 w-12 rounded-full p-0.5', isOn ? 'bg-primaryFill' : 'bg-switchTrack')}
      >
        <Animated.View
          style={[tw`h-6 w-6 rounded-full bg-switchThumb`, { transform: [{ translateX }] }]}
        />
      </View>
    </Touchable>
  );
}
