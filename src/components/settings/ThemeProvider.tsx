import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { THEME_STYLES, ThemeContext } from '../../hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { themePreference } = useSettings();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const styles = THEME_STYLES[themePreference === 'system' ? systemThemeName : themePreference];
  const { theme } = styles;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={styles}>
      {/* The status bar cannot be red, and its white icons would spoil night vision. */}
      <StatusBar style={theme.isDark ? 'light' : 'dark'} hidden={theme.name === 'night'} />
      {children}
    </ThemeContext>
  );
}
