import type { ReactElement, ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable } from 'react-native';

import { useEasedValue } from '../../hooks/useEasedValue';
import { useTheme } from '../../hooks/useTheme';

interface OverlayProps {
  alignment: 'center' | 'end';
  /** Called by Android's back button. */
  onRequestClose: () => void;
  onScrimPress?: () => void;
  children: ReactNode;
}

/** The window and scrim behind a dialog or sheet. Open while mounted. */
export function Overlay({
  alignment,
  onRequestClose,
  onScrimPress,
  children,
}: OverlayProps): ReactElement {
  const { tw } = useTheme();
  const opacity = useEasedValue(1, 0);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      <Animated.View style={[tw`flex-1 bg-scrim`, { opacity }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onScrimPress}
          style={[tw`absolute inset-0`, { outlineStyle: 'solid', outlineWidth: 0 }]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={tw`flex-1 justify-${alignment}`}
        >
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}
