import * as z from 'zod';

export const MAIL_CATEGORIES = [
  'approvals',
  'tasks',
  'invitations',
  'reminders',
  'messages',
  'tickets',
  'alerts',
];

export const mailPreferencesSchema = z.partialRecord(z.enum(MAIL_CATEGORIES), z.boolean());

export const recordReadSchema = z.object({ path: z.string().min(1).max(200) });
