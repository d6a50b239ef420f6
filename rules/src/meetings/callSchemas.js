import * as z from 'zod';
import { idSchema } from '../commonSchemas.js';

const MAX_SDP_LENGTH = 100_000;

export const callExitSchema = z.object({ meetingId: idSchema });
export const callEntrySchema = callExitSchema.extend({ isResuming: z.boolean().default(false) });

export const deviceStateSchema = z.object({
  device: z.enum(['microphone', 'camera', 'screen']),
  isOn: z.boolean(),
});

export const mediaStartSchema = z.object({ roomName: idSchema });

const descriptionSchema = z.object({
  type: z.enum(['offer', 'answer']),
  sdp: z.string().max(MAX_SDP_LENGTH),
});

const candidateSchema = z.object({
  candidate: z.string().max(1000),
  sdpMid: z.string().max(32).nullish(),
  sdpMLineIndex: z.number().int().min(0).max(255).nullish(),
});

export const mediaSignalSchema = z.union([
  z.object({ peerId: idSchema, description: descriptionSchema }),
  z.object({ peerId: idSchema, candidate: candidateSchema }),
]);
