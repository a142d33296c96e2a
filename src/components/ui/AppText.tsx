import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import type { ColorToken } from '../../types/theme';

const { regular, medium, semibold, bold, mono } = FONT_FAMILIES;

const VARIANT_STYLES = {
  display: { fontFamily: bold, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  headline: { fontFamily: bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  timer: { fontFamily: mono, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  value: { fontFamily: semibold, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: semibold, fontSize: 19, lineHeight: 25 },
  heading: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: mono, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

const LARGE_FONT_SIZE = 24;
const MAX_LARGE_TEXT_SCALE = 1.2;
export const MAX_TEXT_SCALE = 2;

export type TextVariant = keyof typeof VARIANT_STYLES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Uses tabular figures, so that changing digits do not shift the layout. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = VARIANT_STYLES[variant];
  const isLarge = variantStyle.fontSize >= LARGE_FONT_SIZE;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[
        variantStyle,
        { color: colors[color] },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
