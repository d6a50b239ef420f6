import { MAX_PARTICIPANT_COUNT } from './meetingRules.js';

/** `cameraCount` is enforced. Past `participantCount`, the app warns. See docs/meetings.md. */
export const DIRECT_MEDIA_LIMITS = { participantCount: 8, cameraCount: 4 };
export const JANUS_MEDIA_LIMITS = {
  participantCount: MAX_PARTICIPANT_COUNT,
  cameraCount: MAX_PARTICIPANT_COUNT,
};

// `maxShortSide` is in pixels, and `maxBitrate` in bits a second.
const CAMERA_ENCODING_TIERS = [
  { participantCount: 2, encoding: { maxShortSide: 720, maxFramerate: 30, maxBitrate: 1_500_000 } },
  { participantCount: 4, encoding: { maxShortSide: 360, maxFramerate: 24, maxBitrate: 500_000 } },
  { participantCount: 9, encoding: { maxShortSide: 240, maxFramerate: 15, maxBitrate: 250_000 } },
  { participantCount: Infinity, encoding: { maxShortSide: 180, maxFramerate: 12, maxBitrate: 120_000 } },
];
const SCREEN_ENCODING = { maxShortSide: 1080, maxFramerate: 8, maxBitrate: 1_200_000 };

/** Returns the ceilings on each participant's outgoing video in a room of `participantCount`. */
export function getVideoEncodings(participantCount) {
  const { encoding } = CAMERA_ENCODING_TIERS.find((tier) => participantCount <= tier.participantCount);
  return { camera: encoding, screen: SCREEN_ENCODING };
}
