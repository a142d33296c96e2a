import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'primary', size = 44 }: IconCircleProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`items-center justify-center rounded-full bg-${tone}Tint`,
        { width: size, height: size },
      ]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}
