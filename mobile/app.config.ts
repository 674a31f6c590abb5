import type { ExpoConfig } from 'expo/config';

const APP_ID = 'ng.zagaye.app';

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
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // Cached chats and balances stay on the phone that signed in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: asset('adaptive-icon'),
      monochromeImage: asset('adaptive-icon'),
      backgroundColor: INDIGO,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
    ],
  },
  web: { output: 'single', favicon: asset('favicon'), lang: 'en-NG', themeColor: INDIGO },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-localization',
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
