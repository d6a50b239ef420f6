import * as z from 'zod';
import { createIdListSchema, createLineSchema, instantSchema, pageQuerySchema } from '../commonSchemas.js';

export const MEETING_MODES = ['video', 'voice'];
export const MEETING_VIEWS = ['upcoming', 'past'];
export const MAX_INVITEE_COUNT = 500;
export const DEFAULT_DURATION_MIN = 30;
export const MAX_DURATION_MIN = 24 * 60;

const meetingFieldsSchema = z.object({
  title: createLineSchema(1, 200),
  start: instantSchema,
  durationMin: z.number().int().min(1).max(MAX_DURATION_MIN),
  inviteeIds: createIdListSchema(0, MAX_INVITEE_COUNT),
  mode: z.enum(MEETING_MODES),
});
const { shape } = meetingFieldsSchema;

/** Without `start`, the meeting starts now and rings its invitees. */
export const meetingCreateSchema = meetingFieldsSchema.extend({
  start: shape.start.nullish(),
  durationMin: shape.durationMin.default(DEFAULT_DURATION_MIN),
  inviteeIds: shape.inviteeIds.default([]),
  mode: shape.mode.default('video'),
});

export const meetingUpdateSchema = meetingFieldsSchema.partial();

export const meetingQuerySchema = pageQuerySchema.extend({
  view: z.enum(['all', ...MEETING_VIEWS]).default('all'),
});
