import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../types/theme';
import { AppText } from './AppText';

export function SeriesLabel({ label, color }: { label: string; color: ColorToken }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`shrink flex-row items-center gap-1.5`}>
      <View style={tw`h-2 w-2 rounded-full bg-${color}`} />
      <AppText variant="caption" color="secondary" style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
