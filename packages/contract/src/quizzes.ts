import { z } from 'zod';
import {
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  nameSchema,
} from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { contentImportSchema, languageQuerySchema } from './library-content.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';

export const PASSING_SCORE = 70;
export const PERFECT_SCORE = 100;
export const MAX_QUESTION_COUNT = 50;
const OPTION_COUNT = 4;
const MAX_BADGE_THRESHOLD = 1000;

/** Returns a percentage. It is rounded down, so that 69.6 % neither passes nor reads as 70 %. */
export function computeScore(correctCount: number, questionCount: number): number {
  return Math.floor((PERFECT_SCORE * correctCount) / questionCount);
}

export function isPassingScore(score: number): boolean {
  return score >= PASSING_SCORE;
}

export const quizSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  questionCount: z.int(),
  bestScore: z.int().nullable().describe("In any language. Null before the user's first attempt."),
});
export type QuizSummary = z.infer<typeof quizSummarySchema>;

const questionSchema = z.object({ text: z.string(), options: z.array(z.string()) });

const quizSchema = z.object({
  id: idSchema,
  title: z.string(),
  notice: z.string().nullable(),
  revision: z.string().describe('Changes when the questions or their options change.'),
  questions: z.array(questionSchema),
});
export type Quiz = z.infer<typeof quizSchema>;

const badgeRuleTypeSchema = z.enum(['quizzesPassed', 'perfectScore']);

const badgeSchema = z.object({
  id: idSchema,
  name: z.string(),
  ruleType: badgeRuleTypeSchema,
  threshold: z.int(),
  progress: z.int().describe('The distinct quizzes that meet the rule, up to threshold.'),
  earnedAt: z.string().nullable(),
});
export type Badge = z.infer<typeof badgeSchema>;

const attemptSchema = z.object({
  id: idSchema,
  revision: codeSchema.describe('The revision of the quiz that the user answered.'),
  answers: z
    .array(z.int().min(0).lt(OPTION_COUNT))
    .max(MAX_QUESTION_COUNT)
    .describe('The index of the chosen option, for each question.'),
});
export type QuizAttemptInput = z.output<typeof attemptSchema>;

const reviewedQuestionSchema = questionSchema.extend({
  selectedIndex: z.int(),
  correctIndex: z.int(),
  explanation: z.string().nullable(),
});
export type ReviewedQuestion = z.infer<typeof reviewedQuestionSchema>;

const quizResultSchema = z.object({
  score: z.int(),
  passed: z.boolean(),
  correctCount: z.int(),
  questions: z.array(reviewedQuestionSchema),
  newBadges: z.array(badgeSchema),
});
export type QuizResult = z.infer<typeof quizResultSchema>;

const quizQuerySchema = pageQuerySchema.extend(languageQuerySchema.shape);
export type QuizQuery = z.output<typeof quizQuerySchema>;

const optionSchema = createRequiredTextSchema(300);

const questionImportSchema = contentImportSchema.extend({
  articleCode: codeSchema.optional(),
  translationOf: codeSchema
    .optional()
    .describe('The code of the original quiz. Both then share their scores and count as one.'),
  question: createRequiredTextSchema(500),
  option1: optionSchema,
  option2: optionSchema,
  option3: optionSchema,
  option4: optionSchema,
  correctOption: z.int().min(1).max(OPTION_COUNT),
  explanation: createTextSchema(1000).optional(),
});
export type QuestionImport = z.output<typeof questionImportSchema>;

const badgeImportSchema = z.object({
  code: codeSchema,
  name: nameSchema,
  turkishName: nameSchema.optional(),
  ruleType: badgeRuleTypeSchema,
  threshold: z.int().min(1).max(MAX_BADGE_THRESHOLD).describe('A number of distinct quizzes.'),
  withdrawn: z.boolean().default(false),
});
export type BadgeImport = z.output<typeof badgeImportSchema>;

const quizParamsSchema = z.object({ quizId: idSchema });

export const quizRoutes = {
  listQuizzes: defineRoute({
    method: 'GET',
    path: '/v1/quizzes',
    summary: "List quizzes by title, with the user's best score",
    access: 'session',
    query: quizQuerySchema,
    response: createPageSchema(quizSummarySchema),
  }),
  getQuiz: defineRoute({
    method: 'GET',
    path: '/v1/quizzes/:quizId',
    summary: 'Read the questions of a quiz, without their correct answers',
    access: 'session',
    params: quizParamsSchema,
    response: quizSchema,
  }),
  submitQuizAttempt: defineRoute({
    method: 'POST',
    path: '/v1/quizzes/:quizId/attempts',
    summary: 'Score an attempt and award the badges that it earns',
    access: 'session',
    params: quizParamsSchema,
    query: languageQuerySchema,
    body: attemptSchema,
    response: quizResultSchema,
  }),
  listBadges: defineRoute({
    method: 'GET',
    path: '/v1/badges',
    summary: "List earned and locked badges, with the user's progress",
    access: 'session',
    query: languageQuerySchema,
    response: createPageSchema(badgeSchema),
  }),
  importQuizzes: defineImportRoute({
    collection: 'quizzes',
    summary: 'Create, update or withdraw quizzes by code; each row is one question',
    itemSchema: questionImportSchema,
    keyFields: ['code', 'question', 'option1'],
  }),
  importBadges: defineImportRoute({
    collection: 'badges',
    summary: 'Create, update or withdraw badges by code',
    itemSchema: badgeImportSchema,
    keyFields: ['code'],
  }),
};
