export type ThemeName = 'light' | 'dark' | 'night';

export type ThemePreference = 'system' | ThemeName;

/** A text color that also has a tint, `<tone>Tint`, for use behind it. */
export type Tone =
  'primary' | 'secondary' | 'success' | 'warning' | 'danger' | 'seriesZ' | 'seriesH';

export type ColorToken =
  | Tone
  | `${Tone}Tint`
  | 'background'
  | 'surface'
  | 'text'
  | 'border'
  | 'track'
  | 'primaryFill'
  | 'onPrimaryFill'
  | 'onDanger'
  | 'switchTrack'
  | 'switchThumb'
  | 'trueNorth'
  | 'scrim';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Record<ColorToken, string>;
}
