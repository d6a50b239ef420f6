import { createLineSchema } from '@daybench/rules/commonSchemas';
import { HELP_CATEGORIES } from '@daybench/rules/help/helpSchemas';
import { SERVICE_MODES } from '@daybench/rules/tickets/ticketSchemas';
import * as z from 'zod';
import { localizedTextSchema } from '../catalogs/localizedText.js';

export const CATALOG_NAME = 'help-articles';

const causeSchema = z.object({
  name: localizedTextSchema,
  question: localizedTextSchema,
  mode: z.enum(SERVICE_MODES),
});

export const articleSchema = z.object({
  id: createLineSchema(1, 64),
  categories: z.array(z.enum(HELP_CATEGORIES)).min(1),
  mode: z.enum(SERVICE_MODES),
  isUrgent: z.boolean().default(false),
  title: localizedTextSchema,
  symptoms: localizedTextSchema,
  keywords: localizedTextSchema,
  causes: z.array(causeSchema).min(1).max(10),
  steps: z.array(localizedTextSchema).min(1).max(10),
});

export function localizeArticle({ keywords, title, symptoms, causes, steps, ...article }, locale) {
  return {
    ...article,
    title: title[locale],
    symptoms: symptoms[locale],
    causes: causes.map(({ name, question, mode }, index) => ({
      id: `${article.id}/${index}`,
      name: name[locale],
      question: question[locale],
      mode,
    })),
    steps: steps.map((step) => step[locale]),
  };
}
