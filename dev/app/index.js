import '@daybench/mobile/src/i18n/intlPolyfills';
import { createSocketRealtime } from '@daybench/adapters/realtime/socketRealtime';
import { registerApp } from '@daybench/mobile/src/registerApp';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PlaceholderVideo } from './standIns/PlaceholderVideo';
import { createStandInBilling } from './standIns/standInBilling';
import { createStandInLocation } from './standIns/standInLocation';
import { createStandInMeetingClient } from './standIns/standInMeetingClient';
import { createStandInPush } from './standIns/standInPush';

// The dev server runs on the machine that serves this bundle.
const hostname =
  Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
const serverUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;

registerApp({
  routes: require.context('../../mobile/app', true, /\.jsx$/),
  services: {
    defaultServerUrl: serverUrl,
    billing: createStandInBilling(),
    location: createStandInLocation(serverUrl),
    meetingClient: createStandInMeetingClient(PlaceholderVideo),
    push: createStandInPush(),
    realtime: createSocketRealtime(),
  },
});
