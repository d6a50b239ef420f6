const path = require('node:path');
const { version } = require('./package.json');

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
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: 'app.daybench',
      supportsTablet: true,
      // Keeps the sound of a call while the phone is locked.
      infoPlist: { UIBackgroundModes: ['audio'] },
    },
    android: {
      package: 'app.daybench',
      allowBackup: false,
      adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor: BRAND_COLOR },
    },
    web: { output: 'single', favicon: resolveAsset('logo.png') },
    // The server address that a phone build starts with. People can change it on Sign-in.
    extra: { serverUrl: process.env.PUBLIC_URL },
    plugins: [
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
      ['expo-localization', { supportedLocales: ['fr', 'zh-Hans', 'zh-Hant', 'en'] }],
      ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Daybench records where you are when you punch in or out.',
          locationAlwaysAndWhenInUsePermission:
            'Daybench reminds you to punch when you reach the office. Your position stays on this phone.',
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
          microphonePermission: 'Daybench uses the microphone for calls and voice messages.',
          enableBackgroundPlayback: false,
        },
      ],
      '@config-plugins/react-native-webrtc',
      'expo-image-picker',
      'expo-font',
      '@react-native-community/datetimepicker',
    ],
  };
};
