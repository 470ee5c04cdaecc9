import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins.js';
import { beforeAll, describe, expect, test } from 'vitest';

import { SIREN_SOUND } from '@domain/push';

import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from '../../tools/command-line';

const project = mkdtempSync(join(tmpdir(), 'vigiamar-native-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const isSiren = (path) => read(path) === read(`assets/sounds/${SIREN_SOUND}`);

// Prebuild writes the two native projects from Expo's own template, and needs neither platform's SDK.
beforeAll(async () => {
  for (const file of ['app.config.ts', 'package.json']) cpSync(join(PROJECT_ROOT, file), join(project, file));
  for (const directory of ['assets', 'node_modules', 'plugins'])
    symlinkSync(join(PROJECT_ROOT, directory), join(project, directory));
  const expo = join(project, 'node_modules/expo');
  await promisify(execFile)(
    process.execPath,
    [join(expo, 'bin/cli'), 'prebuild', '--no-install', '--template', join(expo, 'template.tgz')],
    { cwd: project, env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return () => rmSync(project, { recursive: true });
});

describe('Android', () => {
  /** The app's manifest and its libraries', which Gradle merges. */
  function manifests() {
    const modules = [
      'android/app',
      ...Object.keys(dependencies).map((name) => `node_modules/${name}/android`),
    ];
    const files = modules
      .map((folder) => join(project, folder, 'src/main/AndroidManifest.xml'))
      .filter(existsSync);
    return Promise.all(
      files.map(async (file) => (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest),
    );
  }

  test('asks for the permissions that the app needs, and no other', async () => {
    const entries = (await manifests()).flatMap((manifest) => manifest['uses-permission'] ?? []);
    const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');
    const removed = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const needs = {
      position: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
      screenOff: ['ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION'],
      afterReboot: ['RECEIVE_BOOT_COMPLETED'],
      link: ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'],
      alarm: ['POST_NOTIFICATIONS', 'VIBRATE', 'MODIFY_AUDIO_SETTINGS', 'FOREGROUND_SERVICE_MEDIA_PLAYBACK'],
    };

    const asked = entries.map(nameOf).filter((name) => !removed.includes(name));
    expect(new Set(asked)).toEqual(new Set(Object.values(needs).flat()));
  });

  test('has foreground services for position and the siren alone', async () => {
    const services = (await manifests()).flatMap(({ application }) => application?.[0].service ?? []);
    const types = services.flatMap(({ $ }) => $['android:foregroundServiceType'] ?? []);
    expect(types.sort()).toEqual(['location', 'mediaPlayback']);
  });

  test('installs the HTTP/1.1 client before React Native loads', () => {
    expect(read('android/app/src/main/java/org/vigiamar/app/MainApplication.kt')).toMatch(
      /super\.onCreate\(\).*setOkHttpClientFactory.*Protocol\.HTTP_1_1.*loadReactNative\(this\)/s,
    );
  });

  test('holds the sound that an SOS push names', () => {
    expect(isSiren(`android/app/src/main/res/raw/${SIREN_SOUND}`)).toBe(true);
  });
});

describe('iOS', () => {
  const PROMPTS = ['NSLocationAlwaysAndWhenInUseUsageDescription', 'NSLocationWhenInUseUsageDescription'];
  const readPlist = (name) => plist.parse(read(`ios/Vigiamar/${name}`));

  test('runs in the background for position and the siren alone', () => {
    expect(readPlist('Info.plist').UIBackgroundModes.sort()).toEqual(['audio', 'location']);
  });

  test('declares only the location and add-to-photos permissions', () => {
    const asked = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual([...PROMPTS, 'NSPhotoLibraryAddUsageDescription']);
  });

  test.each(PROMPTS)('words %s in Spanish, English and Portuguese', (key) => {
    for (const [language, word] of Object.entries({ es: 'posición', en: 'position', pt: 'posição' })) {
      expect(read(`ios/Vigiamar/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
        new RegExp(`${key} = "[^"]*${word}`),
      );
      expect(readPlist('Info.plist').CFBundleLocalizations).toContain(language);
    }
  });

  test.each([
    ['es', 'fotos'],
    ['en', 'photos'],
    ['pt', 'fotografias'],
  ])('localizes the add-to-photos prompt in %s', (language, expectedWord) => {
    expect(read(`ios/Vigiamar/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`NSPhotoLibraryAddUsageDescription = "[^"]*${expectedWord}`),
    );
  });

  test('may receive pushes that break through a Focus', () => {
    expect(Object.keys(readPlist('Vigiamar.entitlements')).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  test('bundles the sound that an SOS push names', () => {
    expect(isSiren(`ios/Vigiamar/${SIREN_SOUND}`)).toBe(true);
    expect(read('ios/Vigiamar.xcodeproj/project.pbxproj')).toContain(`${SIREN_SOUND} in Resources`);
  });
});
