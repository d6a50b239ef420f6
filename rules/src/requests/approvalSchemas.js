import * as z from 'zod';
import { createParagraphSchema, idSchema } from '../commonSchemas.js';
import { REQUEST_TYPES } from './requestTypes.js';

export const MAX_APPROVER_COUNT = 5;
const MAX_COMMENT_LENGTH = 1000;

const stepOrderSchema = z.int().min(1).max(MAX_APPROVER_COUNT);
const reasonSchema = createParagraphSchema(1, MAX_COMMENT_LENGTH);

/** `step` is the step that the approver saw, so that a repeated call cannot decide their next step too. */
export const approvalSchema = z.object({
  step: stepOrderSchema.optional(),
  comment: createParagraphSchema(0, MAX_COMMENT_LENGTH).nullish(),
});
export const rejectionSchema = approvalSchema.extend({ comment: reasonSchema });
export const voidingSchema = z.object({ comment: reasonSchema });
export const reassignmentSchema = z.object({
  step: stepOrderSchema,
  approverId: idSchema,
  comment: reasonSchema,
});

const ruleStepSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('member'), userId: idSchema }),
  z.object({ kind: z.literal('departmentHead') }),
]);

export const approverRuleParamsSchema = z.object({ enterpriseId: idSchema, type: z.enum(REQUEST_TYPES) });

/** With no steps, requesters pick their own approvers. */
export const approverRuleSchema = z.object({
  steps: z
    .array(ruleStepSchema)
    .max(MAX_APPROVER_COUNT)
    .refine(
      (steps) => new Set(steps.map((step) => step.userId)).size === steps.length,
      'validation.duplicate',
    ),
});
