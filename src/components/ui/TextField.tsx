import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FONT_FAMILIES } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import { AppText, MAX_TEXT_SCALE } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  errorMessage?: string;
  /** A unit or a button inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  accessibilityLabel = label,
  errorMessage,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { tw, colors, theme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={tw`gap-1`}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View
        style={tw.style(
          'flex-row items-center rounded-xl border border-border bg-background',
          isFocused && 'border-primary',
          hasError && 'border-danger',
        )}
      >
        <TextInput
          aria-label={accessibilityLabel}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          keyboardAppearance={theme.isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.secondary}
          selectionColor={colors.primaryFill}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            tw.style('min-h-12 min-w-0 flex-1 py-2 pl-3 text-text', !accessory && 'pr-3'),
            {
              fontFamily: FONT_FAMILIES.regular,
              fontSize: 16,
              outlineStyle: 'solid',
              outlineWidth: 0,
            },
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      {hasError && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}
