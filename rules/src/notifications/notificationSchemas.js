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
