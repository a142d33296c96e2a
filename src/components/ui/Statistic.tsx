import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../types/theme';
import { AppText } from './AppText';

interface StatisticProps {
  label: string;
  value: string;
  color?: ColorToken;
}

/** A value above its label. Siblings in a wrapping row share its width. */
export function Statistic({ label, value, color }: StatisticProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View accessible aria-label={`${label}: ${value}`} style={tw`min-w-[26%] max-w-full grow`}>
      <AppText variant="heading" color={color} isNumeric>
        {value}
      </AppText>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
    </View>
  );
}
