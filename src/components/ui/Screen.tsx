import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';

const CONTENT_PADDING = 12;

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Pinned below the content, within thumb reach. */
  footer?: ReactNode;
  /** A tab bar already covers the bottom safe area. */
  hasTabBar?: boolean;
  /** False for content that scrolls by itself, such as a list or a map. It then has no padding. */
  isScrollable?: boolean;
  scrollViewRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  children,
  footer,
  hasTabBar = false,
  isScrollable = true,
  scrollViewRef,
}: ScreenProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const scrollsUnderHomeBar = isScrollable && !footer;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: scrollsUnderHomeBar ? 0 : bottomInset,
  };

  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={tw`flex-1 bg-background`}>
      <View style={[tw`flex-1`, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              tw`grow gap-3 px-4`,
              { paddingBottom: CONTENT_PADDING + (scrollsUnderHomeBar ? bottomInset : 0) },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={tw`flex-1`}>{children}</View>
        )}
        {footer ? <View style={tw`gap-2 px-4 pb-3 pt-1`}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
