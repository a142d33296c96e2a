import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../types/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'min-h-13 px-3 bg-primaryFill', color: 'onPrimaryFill' },
  secondary: { classes: 'min-h-13 px-3 bg-surface border border-border', color: 'primary' },
  danger: { classes: 'min-h-13 px-3 bg-danger', color: 'onDanger' },
  plain: { classes: '', color: 'primary' },
  plainDanger: { classes: '', color: 'danger' },
} satisfies Record<string, { classes: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[tw`flex-row items-center justify-center gap-2 rounded-xl py-2 ${classes}`, style]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText variant="heading" color={color} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
