import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { THEME_STYLES, useTheme } from '../../hooks/useTheme';
import type { ThemeName, ThemePreference } from '../../types/theme';
import { AppText } from '../ui/AppText';
import { CARD_CLASSES } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TRACE_PATH = 'M0 24 L14 22 L26 25 L38 21 L50 4 L62 29 L72 23 L86 24 L100 22';

/** A miniature Record screen in the colors of `themeName`. */
function ThemePreview({ themeName }: { themeName: ThemeName }): ReactElement {
  const { tw, colors } = THEME_STYLES[themeName];
  return (
    <View style={tw`flex-1 gap-1.5 bg-background p-2`}>
      <View style={tw`flex-1 gap-1.5 rounded-md border border-border bg-surface p-2`}>
        <View style={tw`h-2 w-3/5 rounded-full bg-text`} />
        <Svg width="100%" height={32} viewBox="0 0 100 32" preserveAspectRatio="none">
          <Path
            d={TRACE_PATH}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      <View style={tw`h-4 rounded-md bg-primaryFill`} />
    </View>
  );
}

interface ThemeSwatchProps {
  preference: ThemePreference;
  isSelected: boolean;
  onSelect: () => void;
}

export function ThemeSwatch({ preference, isSelected, onSelect }: ThemeSwatchProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('settings');
  const name = t(`appearance.${preference}.name`);
  const description = t(`appearance.${preference}.description`);
  const themeNames: ThemeName[] = preference === 'system' ? ['light', 'dark'] : [preference];

  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={description}
      onPress={onSelect}
      style={tw.style(
        CARD_CLASSES,
        'min-w-[40%] flex-1 border-2 p-2.5',
        isSelected && 'border-primary',
      )}
    >
      <View style={tw`h-26 flex-row overflow-hidden rounded-lg border border-border`}>
        {themeNames.map((themeName) => (
          <ThemePreview key={themeName} themeName={themeName} />
        ))}
      </View>
      <View style={tw`mt-2.5 flex-row items-center justify-between`}>
        <AppText variant="heading">{name}</AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'secondary'}
        />
      </View>
      <AppText variant="caption" color="secondary">
        {description}
      </AppText>
    </Touchable>
  );
}
