import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  description: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({
  illustration,
  title,
  description,
  action,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-4 py-6`}>
      <View style={tw`mb-3`}>{illustration}</View>
      <AppText role="heading" variant="subtitle" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText color="secondary" style={tw`max-w-70 text-center`}>
        {description}
      </AppText>
      {action && <Button {...action} style={tw`mt-3 px-5`} />}
    </View>
  );
}
