import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-3 p-6`}>
      <ActivityIndicator color={colors.primary} aria-hidden />
      <AppText variant="caption" color="secondary" style={tw`text-center`}>
        {label}
      </AppText>
    </View>
  );
}
