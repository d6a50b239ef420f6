const path = require('node:path');
const { ios: usageDescriptions } = require('./permissions/en.json');
const withoutUnusedCapabilities = require('./permissions/withoutUnusedCapabilities');
const { version } = require('./package.json');

const LOCALES = ['fr', 'zh-Hans', 'zh-Hant', 'en'];
const BRAND_COLOR = '#0f6cbd';

/** Asset paths are relative to `projectRoot`, so that another Expo project can extend this config. */
module.exports = ({ projectRoot }) => {
  const resolveAsset = (name) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;

  return {
    name: 'Daybench',
    slug: 'daybench',
    scheme: 'daybench',
    version,
    icon: resolveAsset('icon.png'),
    locales: Object.fromEntries(LOCALES.map((locale) => [locale, require(`./permissions/${locale}.json`)])),
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: 'app.daybench',
      supportsTablet: true,
      // Keeps the sound of a call while the phone is locked.
      infoPlist: { ...usageDescriptions, UIBackgroundModes: ['audio'] },
    },
    android: {
      package: 'app.daybench',
      allowBackup: false,
      // From Android 12, a reminder can otherwise fire up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
      // Libraries request these, but the system's pickers need no storage access.
      blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE'].map(
        (name) => `android.permission.${name}`,
      ),
      adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor: BRAND_COLOR },
    },
    web: { output: 'single', favicon: resolveAsset('logo.png') },
    // The server address that a phone build starts with. People can change it on Sign-in.
    extra: { serverUrl: process.env.PUBLIC_URL },
    plugins: [
      // The first plugin's changes are applied last.
      withoutUnusedCapabilities,
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('logo.png'),
          imageWidth: 120,
          backgroundColor: '#f3f2f1',
          dark: { backgroundColor: '#0f1115' },
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: LOCALES }],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
      [
        'expo-location',
        {
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          // Geofencing needs the background mode on iOS, and no foreground service on Android.
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: false,
        },
      ],
      [
        'expo-audio',
        {
          enableBackgroundPlayback: false,
        },
      ],
      '@config-plugins/react-native-webrtc',
      'expo-camera',
      'expo-image-picker',
      'expo-font',
      '@react-native-community/datetimepicker',
    ],
  };
};
