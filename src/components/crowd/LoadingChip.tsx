import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

/** Floats on the map, above Google's logo, so that loading never changes the map's size. */
export function LoadingChip(): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation('crowd');
  return (
    <View pointerEvents="none" style={tw`absolute inset-x-15 bottom-16 items-center`}>
      <View
        style={tw`max-w-full flex-row items-center gap-2 rounded-full border border-border bg-surface px-3 py-1.5`}
      >
        <ActivityIndicator size="small" color={colors.primary} aria-hidden />
        <AppText variant="captionStrong" color="secondary" style={tw`shrink`}>
          {t('loading')}
        </AppText>
      </View>
    </View>
  );
}
