import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      style={tw`max-w-full flex-row items-center gap-1 rounded-full bg-${tone}Tint px-2.5 py-1`}
    >
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="captionStrong" color={tone} isNumeric style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
