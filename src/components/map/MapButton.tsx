import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface MapButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

/** A button that floats on a map. */
export function MapButton({ icon, label, onPress, isBusy = false }: MapButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={tw`items-center justify-center rounded-xl border border-border bg-surface`}
    >
      {isBusy ? <ActivityIndicator color={colors.primary} /> : <Icon name={icon} size={22} />}
    </Touchable>
  );
}
