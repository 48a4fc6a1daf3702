import type { ExpoConfig } from 'expo/config';

// The theme's page and accent colours. The theme itself imports React Native, which this file cannot.
const PAGE = { light: '#F5F8F9', dark: '#0D1417' };
const ACCENT = { tint: '#DDF3FB', text: '#0F6C90' };

/** Set APP_ID to an identifier that you own before building for a store. */
const appId = process.env.APP_ID ?? 'app.puppypottylog';
const splashImage = './assets/splash-icon.png';
const widget = { name: 'PottyWidget', description: 'See who is due, and log a potty in one tap.' };

const config: ExpoConfig = {
  name: 'Puppy Potty Log',
  slug: 'puppy-potty-log',
  scheme: 'puppypottylog',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSLocalNetworkUsageDescription: "Your family's log is shared through a server, which may be in your home.",
    },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT.tint,
    },
    // Without exact alarms, Android 12 and later may deliver a reminder an hour late.
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
    // Expo's template and the libraries' manifests ask for these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: {
    output: 'single',
    favicon: './assets/favicon.png',
    description: 'A potty-training log that the whole family shares.',
  },
  experiments: { reactCompiler: true },
  plugins: [
    // Plugins change native files from last to first, so this one sees what the others added.
    './plugins/with-native-settings.js',
    ['expo-router', { sitemap: false }],
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${appId}.widget`,
        groupIdentifier: `group.${appId}`,
        // The small size can hold only one link.
        widgets: [{ ...widget, displayName: 'Potty Log', ios: { supportedFamilies: ['systemMedium', 'systemLarge'] } }],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...widget,
            label: 'Potty Log',
            minWidth: '250dp',
            minHeight: '120dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // The shortest that Android allows.
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
    'expo-background-task',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT.text }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: "The camera scans your family's QR code, so that you can join its log.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: { image: splashImage, backgroundColor: PAGE.dark },
      },
    ],
  ],
};

export default config;
