import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Removes INTERNET from Android release builds only, because debug builds need it for Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const releaseDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/release',
      );
      mkdirSync(releaseDirectory, { recursive: true });
      writeFileSync(path.join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);

export default withOfflineRelease;
