import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let projectDirectory;

const readGeneratedFile = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');

function listPermissions(manifestFile, isRemoved) {
  const elements = readGeneratedFile(manifestFile).match(/<uses-permission [^>]+>/g);
  return elements
    .filter((element) => element.includes('tools:node="remove"') === isRemoved)
    .map((element) => /permission\.(\w+)/.exec(element)[1]);
}

// Generates the native projects in a copy, because prebuild also rewrites package.json.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'stairmark-prebuild-'));
  for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

  test('a release requests no permission but vibration', () => {
    const removed = listPermissions('android/app/src/release/AndroidManifest.xml', true);
    expect(
      listPermissions(MAIN_MANIFEST, false).filter((permission) => !removed.includes(permission)),
    ).toEqual(['VIBRATE']);
  });

  test('the storage and overlay permissions of libraries are removed', () => {
    expect(listPermissions(MAIN_MANIFEST, true).sort()).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('cloud backup is off', () => {
    expect(readGeneratedFile(MAIN_MANIFEST)).toContain('android:allowBackup="false"');
  });

  test('the storage cap is raised', () => {
    expect(readGeneratedFile('android/gradle.properties')).toContain(
      'AsyncStorage_db_size_in_MB=64',
    );
  });

  test('the application ID is set', () => {
    expect(readGeneratedFile('android/app/build.gradle')).toContain(
      "applicationId 'app.stairmark'",
    );
  });

  test.each([
    'mipmap-anydpi-v26/ic_launcher.xml',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-night-xxhdpi/splashscreen_logo.png',
  ])('%s is generated', (resource) => {
    expect(existsSync(path.join(projectDirectory, 'android/app/src/main/res', resource))).toBe(
      true,
    );
  });
});

describe('iOS', () => {
  const readInfoPlist = () => readGeneratedFile('ios/Stairmark/Info.plist');

  test.each(['RCTAsyncStorageExcludeFromBackup', 'UIRequiresFullScreen'])('%s is true', (key) => {
    expect(readInfoPlist()).toMatch(new RegExp(`<key>${key}</key>\\s*<true/>`));
  });

  test('landscape is available for Show at Saw', () => {
    expect(readInfoPlist()).toContain('UIInterfaceOrientationLandscapeLeft');
  });

  test('no permission is requested', () => {
    expect(readInfoPlist()).not.toContain('UsageDescription');
  });

  test('the bundle identifier is set', () => {
    expect(readGeneratedFile('ios/Stairmark.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.stairmark/,
    );
  });
});
