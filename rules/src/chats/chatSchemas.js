import * as z from 'zod';
import { createIdListSchema, createLineSchema, idSchema, searchQuerySchema } from '../commonSchemas.js';

export const MAX_GROUP_MEMBERS = 500;
export const CHAT_FILTERS = ['all', 'unread', 'direct', 'group'];
const MAX_TITLE_LENGTH = 100;

const otherMemberIdsSchema = createIdListSchema(1, MAX_GROUP_MEMBERS - 1);

export const chatCreateSchema = z
  .object({
    kind: z.enum(['direct', 'group']),
    enterpriseId: idSchema.nullable().default(null),
    memberIds: otherMemberIdsSchema,
    title: createLineSchema(0, MAX_TITLE_LENGTH).nullish(),
  })
  .refine(({ kind, memberIds }) => kind === 'group' || memberIds.length === 1, {
    path: ['memberIds'],
    message: 'validation.maxItems',
    params: { limit: 1 },
  });

export const chatRenameSchema = z.object({ title: createLineSchema(1, MAX_TITLE_LENGTH) });

export const chatMembersSchema = z.object({ memberIds: otherMemberIdsSchema });

export const chatSettingsSchema = z.object({ isPinned: z.boolean(), isMuted: z.boolean() }).partial();

export const chatScopeSchema = z.object({ enterpriseId: idSchema.optional() });

export const scopedSearchQuerySchema = searchQuerySchema.extend(chatScopeSchema.shape);

export const chatQuerySchema = scopedSearchQuerySchema.extend({
  filter: z.enum(CHAT_FILTERS).default('all'),
});
