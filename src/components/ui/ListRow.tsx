import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { Tone } from '../../types/theme';
import { AppText, type TextVariant } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  descriptionVariant?: TextVariant;
  /** A badge or switch after the text. It moves below the text when both do not fit. */
  accessory?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  description,
  descriptionVariant = 'caption',
  accessory,
  onPress,
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const rowStyle = tw`flex-row items-center gap-2.5`;
  const content = (
    <>
      <IconCircle name={icon} tone={tone} />
      <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
        <View style={tw`min-w-[55%] flex-1`}>
          <AppText variant="heading">{title}</AppText>
          {description !== undefined && (
            <AppText variant={descriptionVariant} color="secondary">
              {description}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={description}
      onPress={onPress}
      style={rowStyle}
    >
      {content}
      <Icon name="chevron-forward" color="secondary" />
    </Touchable>
  );
}
