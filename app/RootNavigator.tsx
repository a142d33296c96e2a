import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo, type ReactElement } from 'react';

import { PermissionRevokedDialog } from '../src/components/background/PermissionRevokedDialog';
import { WelcomeSheet } from '../src/components/welcome/WelcomeSheet';
import { useReducedMotion } from '../src/hooks/useReducedMotion';
import { useTheme } from '../src/hooks/useTheme';
import type { RootStackParamList } from '../src/types/navigation';
import { CalculatorHistoryScreen } from './CalculatorHistoryScreen';
import { CrowdMapScreen } from './CrowdMapScreen';
import { SensorCheckScreen } from './SensorCheckScreen';
import { SessionDetailScreen } from './SessionDetailScreen';
import { AboutScreen } from './settings/AboutScreen';
import { AppearanceScreen } from './settings/AppearanceScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TabNavigator } from './tabs/TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { theme, tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo((): Theme => {
    const { primary, background, text, border, danger } = theme.colors;
    return {
      ...DefaultTheme,
      dark: theme.isDark,
      colors: { primary, background, text, border, card: background, notification: danger },
    };
  }, [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: tw`flex-1`,
          ...(isMotionReduced && { animation: 'none' }),
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="CrowdMap" component={CrowdMapScreen} />
        <Stack.Screen name="CalculatorHistory" component={CalculatorHistoryScreen} />
        <Stack.Screen name="SensorCheck" component={SensorCheckScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
      <WelcomeSheet />
      <PermissionRevokedDialog />
    </NavigationContainer>
  );
}
