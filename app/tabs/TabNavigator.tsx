import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../src/components/ui/Icon';
import { FONT_FAMILIES } from '../../src/constants/fonts';
import { useServices } from '../../src/hooks/useServices';
import { useTheme } from '../../src/hooks/useTheme';
import { useUnreadableSettingsToast } from '../../src/hooks/useUnreadableSettingsToast';
import type { TabParamList } from '../../src/types/navigation';
import { CalculatorScreen } from './CalculatorScreen';
import { CompassScreen } from './CompassScreen';
import { DataScreen } from './DataScreen';
import { RecordScreen } from './RecordScreen';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'pulse' | 'albums' | 'compass' | 'calculator',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) =>
      focused ? (
        <Icon name={icon} size={24} />
      ) : (
        <Icon name={`${icon}-outline`} size={24} color="secondary" />
      ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, tw } = useTheme();
  const insets = useSafeAreaInsets();
  const isRecording = useAtomValue(useServices().recorder.isRecordingAtom);
  useUnreadableSettingsToast();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.secondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        tabBarBadgeStyle: tw`h-2.5 min-w-2.5 top-0 px-0`,
      }}
    >
      <Tab.Screen
        name="Record"
        component={RecordScreen}
        options={{
          ...createTabOptions(t('tabs.record'), 'pulse'),
          tabBarBadge: isRecording ? '' : undefined,
        }}
      />
      <Tab.Screen
        name="Data"
        component={DataScreen}
        options={createTabOptions(t('tabs.data'), 'albums')}
      />
      <Tab.Screen
        name="Compass"
        component={CompassScreen}
        options={createTabOptions(t('tabs.compass'), 'compass')}
      />
      <Tab.Screen
        name="Calculator"
        component={CalculatorScreen}
        options={createTabOptions(t('tabs.calculator'), 'calculator')}
      />
    </Tab.Navigator>
  );
}
