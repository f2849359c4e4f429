import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'org.stepwell.app';

// Added by Expo's template or by libraries. WRITE_EXTERNAL_STORAGE is not listed, because
// expo-image-picker needs it to open the camera on Android 9 and earlier.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

// `false` removes a permission that the plugin adds by default.
const PERMISSION_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Stepwell uses your location to find your county and places near you. It stays on your phone.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Stepwell uses the camera so you can add a photo to a step.',
      photosPermission: 'Stepwell opens your photos so you can add one to a step.',
      microphonePermission: false,
    },
  ],
  // Android draws only the alpha channel of `icon`, so the opaque app icon would be a square.
  [
    'expo-notifications',
    { enableRemoteNotifications: false, icon: './assets/adaptive-monochrome.png' },
  ],
  // The plugin's backup rules also keep the app's files and databases out of device-to-device
  // transfer, which allowBackup does not govern from Android 12.
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
];

/** Adds the identifiers, permissions and backup rules to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https address in a release build, got ${apiUrl}`,
    );
  }
  return {
    ...config,
    ios: {
      ...config.ios,
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        // Local networking is for a development build's bundler.
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        RCTAsyncStorageExcludeFromBackup: true,
      },
    },
    android: {
      ...config.android,
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [...(config.plugins ?? []), ...PERMISSION_PLUGINS],
  };
}
