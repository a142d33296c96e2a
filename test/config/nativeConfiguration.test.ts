import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, type InfoPlist } from 'expo/config-plugins';

import { version } from '../../package.json';
import { THEMES } from '../../src/constants/themes';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

interface NativeFiles {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
    strings: AndroidConfig.Resources.ResourceXML;
    styles: AndroidConfig.Resources.ResourceXML;
  };
  ios: { infoPlist: InfoPlist };
}

function introspectConfig(androidMapKey: string, iosMapKey: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_ANDROID_MAPS_API_KEY: androidMapKey,
        EXPO_PUBLIC_IOS_MAPS_API_KEY: iosMapKey,
      },
    },
  );
  const config: ExpoConfig = JSON.parse(output);
  const { android, ios }: NativeFiles = config._internal!.modResults;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);
  return { config, android, application, infoPlist: ios.infoPlist };
}

const { config, android, application, infoPlist } = introspectConfig('android-key', 'ios-key');

function listPermissions({ isBlocked }: { isBlocked: boolean }) {
  return android.manifest.manifest['uses-permission']!.filter(
    ({ $ }) => ($['tools:node'] === 'remove') === isBlocked,
  )
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function findAndroidMapKey({ manifest }: NativeFiles['android']) {
  return AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    manifest,
    'com.google.android.geo.API_KEY',
  );
}

describe('Android', () => {
  it('requests exactly the permissions that the app uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it("removes the libraries' unused permissions", () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'ACCESS_WIFI_STATE',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('keeps the data out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('raises the storage limit to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('stays in portrait', () => {
    expect(application.activity![0].$['android:screenOrientation']).toBe('portrait');
  });

  it("follows the system's dark mode", () => {
    expect(android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'expo_system_ui_user_interface_style' }),
      _: 'automatic',
    });
  });

  it.each([
    ['light', android.colors],
    ['dark', android.colorsNight],
  ] as const)("uses the %s theme's colors", (themeName, colors) => {
    expect(AndroidConfig.Colors.getColorsAsObject(colors)).toMatchObject({
      colorPrimary: THEMES[themeName].colors.primary,
      splashscreen_background: THEMES[themeName].colors.background,
    });
  });

  it('colors system dialogs with the primary color', () => {
    const appTheme = AndroidConfig.Styles.getAppThemeGroup();
    expect(AndroidConfig.Styles.getStylesGroupAsObject(android.styles, appTheme)).toMatchObject({
      colorAccent: '@color/colorPrimary',
    });
  });
});

describe('iOS', () => {
  it('has the location background mode and no other', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it("explains each permission in the app's own words", () => {
    const usageStrings = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(usageStrings)).toEqual({
      NSLocationWhenInUseUsageDescription: expect.stringContaining('Isogon uses your location'),
      NSLocationAlwaysAndWhenInUseUsageDescription: expect.stringContaining('background reporting'),
      NSMotionUsageDescription: expect.stringContaining('magnetic field'),
      // expo-dev-client deletes this one from release builds, and only while it has this text.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('stays in portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations?.join()).not.toContain('Landscape');
  });
});

describe('both systems', () => {
  it("have the app's name, identifier and version", () => {
    expect(config).toMatchObject({
      name: 'Isogon',
      version,
      android: { package: 'app.isogon' },
      ios: { bundleIdentifier: 'app.isogon' },
    });
  });

  it('refer only to images that exist', () => {
    const imagePaths = new Set(JSON.stringify(config).match(/assets\/images\/[\w-]+\.png/g));
    const existingPaths = [...imagePaths].filter((imagePath) =>
      existsSync(path.join(PROJECT_DIRECTORY, imagePath)),
    );
    expect(existingPaths).toEqual([...imagePaths]);
    expect(existingPaths).toHaveLength(6);
  });

  it('take their own map key from the environment', () => {
    expect([findAndroidMapKey(android), infoPlist.GMSApiKey]).toEqual(['android-key', 'ios-key']);
  });

  it('are configured without map keys', () => {
    const keyless = introspectConfig('', '');
    expect([findAndroidMapKey(keyless.android), keyless.infoPlist.GMSApiKey]).toEqual([
      null,
      undefined,
    ]);
  });
});
