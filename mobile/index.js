import './src/i18n/intlPolyfills';
import { deviceLocation } from '@daybench/adapters/location/deviceLocation';
import { createWebrtcMeetingClient } from '@daybench/adapters/meetings/webrtcMeetingClient';
import { createDevicePush } from '@daybench/adapters/push/devicePush';
import { createSocketRealtime } from '@daybench/adapters/realtime/socketRealtime';
import { routeContext } from './routes/routeContext';
import { watchAppUpdates } from './src/device/appUpdates';
import { registerApp } from './src/registerApp';

const realtime = createSocketRealtime();

registerApp({
  routes: routeContext,
  services: {
    location: deviceLocation,
    meetingClient: createWebrtcMeetingClient(realtime),
    push: createDevicePush(),
    realtime,
  },
});
watchAppUpdates();
