import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';
import { withBackups } from './plugins/withBackups';
import { withBuildSettings } from './plugins/withBuildSettings';
import { PALETTES } from './theme/palettes';

// A development build has its own id and scheme, so it installs beside a release.
const isRelease = process.env.APP_ENV === 'production';
const appId = isRelease ? 'app.keyandtempo' : 'app.keyandtempo.dev';

if (isRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error('A release build needs EXPO_PUBLIC_API_URL to be an https:// address.');
}

// The stores refuse a number that is not higher than the last, so by default it is the minute.
const minute = String(Math.floor(Date.now() / 60_000));
const buildNumber = isRelease ? process.env.BUILD_NUMBER || minute : '1';
if (!/^[1-9]\d{0,8}$/.test(buildNumber)) {
  throw new Error('BUILD_NUMBER must be a whole number of at most nine digits.');
}

const config: ExpoConfig = {
  name: 'Key & Tempo',
  slug: 'key-and-tempo',
  scheme: isRelease ? 'keyandtempo' : 'keyandtempo-dev',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: PALETTES.light['accent-fill'],
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    [
      'expo-audio',
      {
        microphonePermission:
          'Key & Tempo listens to record music for analysis and to tune your instrument.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: PALETTES.light.page,
        dark: { backgroundColor: PALETTES.dark.page },
      },
    ],
  ],
};

// Android's AsyncStorage stops at 6 MB, and 5,000 analyses take about that.
const STORAGE_LIMIT = {
  type: 'property',
  key: 'AsyncStorage_db_size_in_MB',
  value: '200',
} as const;

const configured = isRelease ? withBuildSettings(config) : config;

export default withGradleProperties(withBackups(configured), (gradle) => {
  gradle.modResults = [
    ...gradle.modResults.filter((item) => !('key' in item) || item.key !== STORAGE_LIMIT.key),
    STORAGE_LIMIT,
  ];
  return gradle;
});
