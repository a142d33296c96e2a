import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface ToggleChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  tone?: Tone;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleChip({
  label,
  accessibilityLabel = label,
  tone = 'primary',
  isOn,
  onChange,
}: ToggleChipProps): ReactElement {
  const { tw } = useTheme();
  const color = isOn ? tone : 'secondary';
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={tw`justify-center py-1`}
    >
      <View
        style={tw.style(
          'flex-row items-center gap-1 rounded-full border py-1 pl-2 pr-2.5',
          isOn ? `border-${tone}Tint bg-${tone}Tint` : 'border-border',
        )}
      >
        <Icon name={isOn ? 'checkmark' : 'add'} size={15} color={color} />
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
