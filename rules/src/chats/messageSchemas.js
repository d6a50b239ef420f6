import * as z from 'zod';
import { createIdListSchema, createParagraphSchema, idSchema, searchQuerySchema } from '../commonSchemas.js';
import { MINUTE_MS } from '../time.js';
import { MAX_GROUP_MEMBERS } from './chatSchemas.js';

export const MAX_MESSAGE_LENGTH = 10_000;
export const MAX_VOICE_DURATION_MS = 5 * MINUTE_MS;
export const REACTION_EMOJIS = ['👍', '❤️', '😂', '🎉', '🙏', '✅'];

const bodySchema = createParagraphSchema(0, MAX_MESSAGE_LENGTH);
const pixelCountSchema = z.int().min(1).max(100_000);
const counterSchema = z.coerce.number().int().min(0);

const attachmentSchema = z.object({
  fileId: idSchema,
  width: pixelCountSchema.optional(),
  height: pixelCountSchema.optional(),
  durationMs: z.int().min(1).max(MAX_VOICE_DURATION_MS).optional(),
});

export const messageCreateSchema = z
  .object({
    clientId: z.string().min(1).max(100),
    body: bodySchema.default(''),
    attachment: attachmentSchema.optional(),
    replyToId: idSchema.optional(),
    forwardedId: idSchema.optional(),
    mentionIds: createIdListSchema(0, MAX_GROUP_MEMBERS).optional(),
  })
  .refine(({ body, attachment, forwardedId }) => Boolean(body || attachment || forwardedId), {
    path: ['body'],
    message: 'validation.required',
  });

export const sendFrameSchema = messageCreateSchema.safeExtend({ chatId: idSchema });

export const readFrameSchema = z.object({ chatId: idSchema, messageId: idSchema });

export const messageEditSchema = z.object({
  body: createParagraphSchema(1, MAX_MESSAGE_LENGTH),
  mentionIds: messageCreateSchema.shape.mentionIds,
});

export const reactionSchema = z.object({ emoji: z.enum(REACTION_EMOJIS), isSet: z.boolean() });

export const historyQuerySchema = searchQuerySchema.extend({
  beforeSequence: counterSchema.default(Number.MAX_SAFE_INTEGER),
  readStatus: z.stringbool().default(true),
});

export const changesQuerySchema = z.object({
  afterSequence: counterSchema.optional(),
  afterRevision: counterSchema.default(0),
});
