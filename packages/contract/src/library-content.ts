import { z } from 'zod';
import { codeSchema, createTextSchema, languageSchema, nameSchema } from './fields.ts';

export const languageQuerySchema = z.object({ language: languageSchema.default('en') });

/** The import fields that articles and quizzes share. */
export const contentImportSchema = z.object({
  code: codeSchema,
  title: nameSchema,
  language: languageSchema.optional().describe('When empty, it is listed in every language.'),
  notice: createTextSchema(500)
    .optional()
    .describe('Shown with the content, such as who reviewed it.'),
  withdrawn: z.boolean().default(false),
});
