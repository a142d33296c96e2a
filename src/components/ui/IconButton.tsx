import type { ReactElement } from 'react';

import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../types/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={tw`items-center justify-center`}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}
