import { isRefusal } from '../api/httpClient';
import { joinMeeting, leaveMeeting } from '../api/meetingApi';
import { getNow } from '../session/serverClock';
import { onSessionEnd } from '../session/sessionLifecycle';
import { createCallDevices } from './callDevices';
import { INITIAL_CALL_STATE, useCallStore } from './callStore';

/** Joins `meetingId`, and keeps the call running through reconnections until it is left or closed by the server. */
export function startCallSession(services, meetingId) {
  const { meetingClient, realtime } = services;
  const isActive = () => useCallStore.getState().session === session;
  const { reportAllDevices, ...deviceControls } = createCallDevices(services, isActive);
  const session = { ...deviceControls, leaveCall, connectMedia };
  const unsubscribers = [
    realtime.subscribe(handleServerEvent),
    meetingClient.subscribe(handleMediaEvent),
    onSessionEnd(() => closeSession({ reason: 'left' })),
  ];
  const joinRequest = joinMeeting(meetingId);
  let roomName = null;
  let hasEntered = false;

  function updateState(changes) {
    if (isActive()) useCallStore.setState(changes);
  }

  function closeSession(outcome) {
    if (!isActive()) return;
    for (const unsubscribe of unsubscribers) unsubscribe();
    meetingClient.leave();
    updateState({ session: null, outcome });
  }

  function handleServerEvent({ type, data }) {
    if (type === 'ready' && roomName) enterCall();
    if (type === 'disconnected' && hasEntered) updateState({ serverStatus: 'reconnecting' });
    if (data?.meetingId !== meetingId) return;
    if (type === 'call.updated') updateState({ participants: data.participants });
    if (type === 'call.closed') closeSession({ reason: data.reason });
  }

  function handleMediaEvent({ type, ...event }) {
    if (type === 'status') updateState({ mediaStatus: event.status });
    if (type === 'speech') updateState({ speech: event });
    if (type === 'deviceEnded') session.setDevice(event.device, false);
  }

  /** A transport error has no `status`, and is followed by a 'ready' event that enters the call again. */
  function handleFrameError(error) {
    if (error.status) closeSession({ error });
  }

  function connectMedia() {
    meetingClient.join(roomName).catch(handleFrameError);
  }

  async function enterCall() {
    try {
      await realtime.send('call.enter', { meetingId, isResuming: hasEntered });
    } catch (error) {
      return handleFrameError(error);
    }
    if (!isActive()) return;
    hasEntered = true;
    updateState({ serverStatus: 'connected' });
    connectMedia();
    reportAllDevices();
  }

  async function openCall(meeting) {
    if (!isActive()) return;
    const isVideo = meeting.mode === 'video';
    updateState({ joinedAt: getNow() });
    await session.setSpeaker(isVideo || !meetingClient.hasEarpiece);
    // Before connecting, because browsers withhold host candidates from a page that has captured no device.
    await session.setDevice('microphone', true);
    if (!isActive()) return;
    roomName = meeting.roomName;
    enterCall();
    if (isVideo) session.setDevice('camera', true);
  }

  async function leaveCall() {
    closeSession({ reason: 'left' });
    try {
      await joinRequest;
      // A frame cannot overtake a `call.enter` that is still on its way, as an HTTP call could.
      await (realtime.isConnected() ? realtime.send('call.leave', { meetingId }) : leaveMeeting(meetingId));
    } catch {
      // The server frees the seat when its timeout expires.
    }
  }

  useCallStore.setState({ ...INITIAL_CALL_STATE, meetingId, session });
  joinRequest.then(openCall, (error) => closeSession({ error }));
}

/** True when joining again can succeed after the call closed with `outcome`. */
export function canRejoin({ reason, error }) {
  if (error)
    return !isRefusal(error) || ['meetingFull', 'meetingNotOpen', 'callMovedElsewhere'].includes(error.code);
  return reason === 'replaced';
}
