import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

export interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  actions?: BannerAction[];
}

export function Banner({ tone, icon, title, message, actions = [] }: BannerProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-live="polite" style={tw`flex-row gap-2.5 rounded-xl bg-${tone}Tint p-3`}>
      <Icon name={icon} color={tone} />
      <View style={tw`flex-1 gap-0.5`}>
        {title !== undefined && (
          <AppText variant="captionStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={tone}>
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={tw`-mb-3 -mt-1 flex-row flex-wrap gap-x-5`}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={tw`max-w-full justify-center`}>
                <AppText variant="captionStrong" color={tone} style={tw`underline`}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
