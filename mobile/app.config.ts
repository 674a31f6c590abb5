import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ng.zagaye.app';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

// Expo reads this file before any bundler runs, so it cannot import the theme.
const INDIGO = '#4340C8';
const PAGE = { light: '#F6F6FA', dark: '#16151D' };

const MICROPHONE_REASON = 'Zagaye uses the microphone only while you record a voice note.';

/** Resolves from this workspace and from any other beside it that reuses this config. */
const asset = (name: string) => `../mobile/assets/${name}.png`;

const config: ExpoConfig = {
  name: 'Zagaye',
  slug: 'zagaye',
  scheme: 'zagaye',
  version: '0.1.0',
  description: 'Chat, trade, save in ajo circles and pay, in one place.',
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: INDIGO,
  icon: asset('icon'),
  ios: { bundleIdentifier: APP_ID, buildNumber: String(BUILD_NUMBER) },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // Cached chats and balances stay on the phone that signed in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon'),
      monochromeImage: asset('adaptive-icon'),
      backgroundColor: INDIGO,
    },
    // Libraries declare these for features that the app does not use.
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  web: { output: 'single', favicon: asset('favicon'), lang: 'en-NG', themeColor: INDIGO },
  plugins: [
    '@react-native-community/datetimepicker',
    // The UI is in English, and the circle grid's offsets assume a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Zagaye checks your contacts’ phone numbers with its server to show which of them you can chat with and pay.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Zagaye uses the camera when you take a photo for a chat, your shop or your profile.',
        photosPermission:
          'Zagaye uses the photos that you choose for a chat, your shop or your profile.',
        microphonePermission: MICROPHONE_REASON,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: asset('splash'),
        imageWidth: 144,
        backgroundColor: PAGE.light,
        dark: { image: asset('splash-dark'), backgroundColor: PAGE.dark },
      },
    ],
  ],
};

export default config;
