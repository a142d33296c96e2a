import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

export const CARD_CLASSES = 'rounded-xl border border-border bg-surface p-4';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return <View style={[tw`${CARD_CLASSES}`, style]} {...viewProps} />;
}
