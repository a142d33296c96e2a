import { useAtom } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEasedValue } from '../../hooks/useEasedValue';
import { useTheme } from '../../hooks/useTheme';
import { toastAtom, type Toast } from '../../hooks/useToast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const CONFIRMATION_DURATION_MS = 3000;
const PROBLEM_DURATION_MS = 6000;

/** Keeps the toast below the header, whose buttons stay reachable. */
const HEADER_HEIGHT = 60;

const ICONS: Record<Toast['tone'], IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export function ToastHost(): ReactElement | null {
  const [toast, setToast] = useAtom(toastAtom);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isConfirmation = toast.tone === 'success' && !toast.action;
    const durationMs = isConfirmation ? CONFIRMATION_DURATION_MS : PROBLEM_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  return toast && <ToastCard toast={toast} onDismiss={() => setToast(null)} />;
}

function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useEasedValue(1, 0);
  const { tone, message, action } = toast;
  return (
    <Animated.View
      pointerEvents={action ? 'auto' : 'none'}
      style={[
        tw`absolute inset-x-4 flex-row items-center gap-2.5 rounded-xl border border-${tone} bg-surface px-4`,
        { top: insets.top + HEADER_HEIGHT, opacity, boxShadow: '0 4px 16px #00000033' },
      ]}
    >
      <Icon name={ICONS[tone]} size={22} color={tone} />
      <AppText variant="label" style={tw`flex-1 py-3.5`}>
        {message}
      </AppText>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}
