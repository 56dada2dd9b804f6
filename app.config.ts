import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.kasrat.mobile';
const SCREEN_COLOR = '#0E0C0C';
const ACCENT_COLOR = '#C2481C';

/** Invite links are served by the API. Phones open them in the app only over https. */
function getInviteHost(): string | undefined {
  const baseUrl =
    process.env.PUBLIC_BASE_URL ?? process.env.EXPO_PUBLIC_API_URL;
  return baseUrl?.startsWith('https://')
    ? new URL(baseUrl).hostname
    : undefined;
}

const inviteHost = getInviteHost();

const config: ExpoConfig = {
  name: 'Kasrat',
  slug: 'kasrat',
  version: '1.0.0',
  scheme: 'kasrat',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: SCREEN_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: inviteHost ? [`applinks:${inviteHost}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // The cache holds health data, and the server can restore all of it.
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: inviteHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: inviteHost, pathPrefix: '/invite/' },
          },
        ]
      : undefined,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: SCREEN_COLOR,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Kasrat uses the camera only when you add a photo to a check-in.',
        photosPermission:
          'Kasrat opens your photos only when you choose one for a check-in or a report logo.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ACCENT_COLOR,
        defaultChannel: 'default',
      },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
  ],
};

export default config;
