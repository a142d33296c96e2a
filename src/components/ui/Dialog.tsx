import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Overlay } from './Overlay';

const SCREEN_MARGIN = 16;

interface DialogProps {
  title: string;
  children: ReactNode;
  buttons: ReactElement[];
  /** Called by Android's back button. A tap outside does nothing, so typed text is not lost. */
  onRequestClose: () => void;
}

/** Open while mounted. */
export function Dialog({ title, children, buttons, onRequestClose }: DialogProps): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const marginStyle = {
    marginTop: insets.top + SCREEN_MARGIN,
    marginBottom: insets.bottom + SCREEN_MARGIN,
  };
  return (
    <Overlay alignment="center" onRequestClose={onRequestClose}>
      <Card style={[tw`w-[90%] max-w-96 shrink self-center rounded-2xl p-0`, marginStyle]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={tw`gap-3 p-5 pb-2`}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          {children}
        </ScrollView>
        <View style={tw`px-5 pb-5 pt-3`}>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      </Card>
    </Overlay>
  );
}
