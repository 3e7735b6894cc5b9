import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.QUIPSAKE_APP_ID ?? 'app.quipsake';

// Expo loads this file by itself, so it cannot import design/. A test holds the colors equal.
const BACKGROUND = { light: '#F8FAFC', dark: '#111827' };

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

const requiredReason = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const config: ExpoConfig = {
  name: 'Quipsake',
  slug: 'quipsake',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/brand/icon.png',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    scheme: 'quipsake',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // What React Native, AsyncStorage and the Expo modules declare for themselves.
      NSPrivacyAccessedAPITypes: [
        requiredReason('DiskSpace', '85F4.1', 'E174.1'),
        requiredReason('FileTimestamp', '0A2A.1', '3B52.1', 'C617.1'),
        requiredReason('SystemBootTime', '35F9.1'),
        requiredReason('UserDefaults', 'CA92.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    // Back must reach the app, which asks before it discards an entry.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/launcher-foreground.png',
      backgroundImage: './assets/brand/launcher-background.png',
      monochromeImage: './assets/brand/launcher-monochrome.png',
    },
    blockedPermissions: permissions(
      'ACCESS_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'WRITE_CONTACTS',
    ),
  },
  plugins: [
    // Precompiled modules would leave out patches/.
    ['expo-build-properties', { ios: { enableSceneSupport: true, usePrecompiledModules: false } }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Quipsake suggests names as you type who said it. Your contacts never leave this device.',
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: false, cameraPermission: false, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission:
          "Quipsake adds the cards you save to your library. It can't see your other photos.",
        granularPermissions: [],
      },
    ],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: ['text/plain'] } }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND.light,
        dark: { image: './assets/brand/splash.png', backgroundColor: BACKGROUND.dark },
      },
    ],
    ['./plugins/withMessagesExtension', { icon: './assets/brand/messages-icon.png' }],
    ['./plugins/withDebugOnlyPermissions', permissions('INTERNET', 'SYSTEM_ALERT_WINDOW')],
    './plugins/withFreshShares',
    // Twice the largest backup, so that restoring one into a full app still fits.
    ['./plugins/withStorageCap', { megabytes: 1000 }],
  ],
};

export default config;
