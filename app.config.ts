import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidStyles,
  withGradleProperties,
  withInfoPlist,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.isogon';

// Expo cannot import TypeScript here, so these repeat src/constants/themes.ts. A test compares them.
const LIGHT_COLORS = { primary: '#1d7350', background: '#efefef' };
const DARK_COLORS = { primary: '#6fcba0', background: '#232323' };

/** The default of 6 MB holds less than half of one full session. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const otherItems = modConfig.modResults.filter((item) => !('key' in item && item.key === key));
    modConfig.modResults = [...otherItems, { type: 'property', key, value: '512' }];
    return modConfig;
  });

/** Colors Android's date dialog and text selection handles, which are teal by default. */
const withAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });

const withDarkPrimaryColor: ConfigPlugin = (config) =>
  withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: 'colorPrimary',
      value: DARK_COLORS.primary,
    });
    return modConfig;
  });

/** expo-task-manager adds the `fetch` mode, which a location task does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

/** Moves about 1 MB of debug information from the bytecode to a source map, as Android does. */
const withReleaseSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const sourceMapPath = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';
    modConfig.modResults.addBuildProperty('SOURCEMAP_FILE', sourceMapPath, 'Release');
    return modConfig;
  });

const MOTION_USAGE =
  'Isogon reads the motion and magnetic sensors to measure the magnetic field and your heading.';

const config: ExpoConfig = {
  name: 'Isogon',
  slug: 'isogon',
  version,
  platforms: ['android', 'ios'],
  // The sensor axes are those of a phone held in portrait.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_COLORS.primary,
  icon: './assets/images/icon.png',

  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },

  android: {
    package: APPLICATION_ID,
    // Sessions are a location history, which does not belong in a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
    permissions: [
      // Without it, Android 12 and later deliver about 5 samples a second.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // The background job is persisted; without this, scheduling it crashes the app.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // The libraries and Expo's template declare these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },

  plugins: [
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Isogon uses your location to put readings on the map, check them against the magnetic model and find true north.',
        locationAlwaysAndWhenInUsePermission:
          'With background reporting on, Isogon saves a magnetic reading with your location at the interval you choose, even when the app is closed.',
        // Only iOS 10 and earlier read this key.
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION_USAGE,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    ['expo-sensors', { motionPermission: MOTION_USAGE }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_API_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_IOS_MAPS_API_KEY,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
  ],
};

const LOCAL_PLUGINS = [
  withStorageLimit,
  withAccentColor,
  withDarkPrimaryColor,
  withoutBackgroundFetch,
  withReleaseSourceMap,
];

export default LOCAL_PLUGINS.reduce((result, applyPlugin) => applyPlugin(result), config);
