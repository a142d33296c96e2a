import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEasedValue } from '../../hooks/useEasedValue';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const ENTRY_OFFSET = 120;
const TOP_MARGIN = 24;

interface BottomSheetProps {
  title: string;
  children: ReactNode;
  /** Replaces the Close button. */
  headerAction?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
}

/** Open while mounted. */
export function BottomSheet({
  title,
  children,
  headerAction,
  footer,
  onClose,
}: BottomSheetProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const translateY = useEasedValue(0, ENTRY_OFFSET);
  return (
    <Overlay alignment="end" onRequestClose={onClose} onScrimPress={onClose}>
      <Animated.View
        style={[
          tw`shrink rounded-t-3xl border border-b-0 border-border bg-surface`,
          {
            marginTop: insets.top + TOP_MARGIN,
            paddingBottom: insets.bottom,
            transform: [{ translateY }],
          },
        ]}
      >
        <View style={tw`flex-row items-center pb-1 pl-5 pr-2.5 pt-3`}>
          <AppText role="heading" variant="subtitle" style={tw`flex-1`}>
            {title}
          </AppText>
          {headerAction ?? <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
        </View>
        <ScrollView contentContainerStyle={tw`gap-3 px-5 pb-5 pt-1`}>{children}</ScrollView>
        {footer ? <View style={tw`gap-4 px-5 pb-4`}>{footer}</View> : null}
      </Animated.View>
    </Overlay>
  );
}
