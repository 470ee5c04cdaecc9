import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import { version } from './package.json';

const NAVY = '#16263F';
const APP_ID = process.env.APP_ID || 'org.vigiamar.app';
const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_KEY || undefined;

const PERMISSION_PROMPTS = {
  en: {
    NSLocationWhenInUseUsageDescription: 'Your position shows on the chart and goes with your SOS.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'During a trip or an SOS, your position keeps reaching your family and the rescue team with the screen off.',
    NSPhotoLibraryAddUsageDescription: 'A drift that you choose to save is added to your photos.',
  },
  es: {
    NSLocationWhenInUseUsageDescription: 'Tu posición se muestra en la carta y se envía con tu SOS.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Durante una travesía o un SOS, tu posición sigue llegando a tu familia y al equipo de rescate con la pantalla apagada.',
    NSPhotoLibraryAddUsageDescription: 'La deriva que elijas guardar se añade a tus fotos.',
  },
  pt: {
    NSLocationWhenInUseUsageDescription: 'A sua posição aparece na carta e segue com o seu SOS.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Durante uma viagem ou um SOS, a sua posição continua a chegar à família e à equipa de salvamento com o ecrã desligado.',
    NSPhotoLibraryAddUsageDescription: 'A deriva que escolher guardar é adicionada às suas fotografias.',
  },
};

const config: ExpoConfig = {
  name: 'Vigiamar',
  slug: 'vigiamar',
  scheme: 'vigiamar',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    Object.entries(PERMISSION_PROMPTS).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // "Save Image" in the share sheet needs this key. Without it, iOS can terminate the app.
      NSPhotoLibraryAddUsageDescription: PERMISSION_PROMPTS.en.NSPhotoLibraryAddUsageDescription,
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // Expo's template and expo-file-system ask for these. The app keeps to its own folders and window.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: NAVY },
  },
  web: { favicon: './assets/images/favicon.png', output: 'single', themeColor: NAVY },
  plugins: [
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 200, backgroundColor: NAVY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_PROMPTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          PERMISSION_PROMPTS.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/images/notification-icon.png',
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: NAVY, sounds: ['./assets/sounds/siren.wav'] },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_PROMPTS) }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    './plugins/with-android-http-client',
  ],
  experiments: { reactCompiler: true },
  extra: { hasAndroidMapsKey: androidGoogleMapsApiKey !== undefined },
};

// expo-task-manager always adds the background fetch mode, which a location task does not use.
export default withInfoPlist(config, (plist) => {
  plist.modResults.UIBackgroundModes = (plist.modResults.UIBackgroundModes as string[]).filter(
    (mode) => mode !== 'fetch',
  );
  return plist;
});
