import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APPLICATION_ID = 'app.stairmark';

const config: ExpoConfig = {
  name: 'Stairmark',
  slug: 'stairmark',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  // The app locks portrait at launch, and unlocks only in Show at Saw.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // An iPad honours an orientation lock only in a full-screen app.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#306E6F',
    },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F4F3F2',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#161618' },
      },
    ],
    './plugins/withOfflineRelease.ts',
    './plugins/withStorageCapacity.ts',
  ],
  experiments: { reactCompiler: true },
};

export default config;
