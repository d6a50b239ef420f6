/**
 * The sound and picture of a call. The app takes the seat, and tells the server which devices are on.
 *
 * - `join(roomName)` connects to the room's other participants, replacing any earlier connections.
 * - `leave()` disconnects, and releases the microphone, the camera and the screen.
 * - `setMute(isMuted)`, `setCamera(isOn)`, `setScreenShare(isOn)` and `flipCamera()` may be called before `join`.
 *   They reject with an Error whose `code` is 'denied', 'unavailable' or 'insecureContext'.
 * - `setSpeaker(isOn)` chooses loudspeaker or earpiece where `hasEarpiece`, and otherwise sound or silence.
 * - `subscribe(listener)` returns the unsubscribe function. `listener` receives:
 *   `{ type: 'status', status }`, which is 'connecting', 'connected', 'reconnecting' or 'failed';
 *   `{ type: 'speech', remoteUserIds, isLocalSpeaking }`;
 *   `{ type: 'deviceEnded', device }` when the system stops the 'microphone', 'camera' or 'screen'.
 * - `VideoView` is a component that fills its parent with the video of `userId`, or the own video if `isLocal`.
 *   `fit` is 'cover' or 'contain'.
 * - `canShareScreen`, `canFlipCamera` and `hasEarpiece` describe the device.
 */
export const MEETING_CLIENT_METHODS = [
  'join',
  'leave',
  'setMute',
  'setCamera',
  'setScreenShare',
  'flipCamera',
  'setSpeaker',
  'subscribe',
  'VideoView',
];
