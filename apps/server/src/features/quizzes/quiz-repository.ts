import { createTextSchema, idSchema } from '@portal/contract/fields';
import type { Page } from '@portal/contract/pagination';
import type { Quiz, QuizQuery, QuizSummary, ReviewedQuestion } from '@portal/contract/quizzes';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/database.ts';
import { buildLanguageCondition } from '../../database/language-condition.ts';
import { createPage, decodeCursor } from '../../database/pagination.ts';
import type { DB, QuizAttempts } from '../../database/tables.generated.ts';
import { requireRecord } from '../../http/require-record.ts';

export type StoredQuestion = Omit<ReviewedQuestion, 'selectedIndex'>;

interface StoredQuiz extends Quiz {
  questions: StoredQuestion[];
}

export type QuizAttempt = Selectable<QuizAttempts>;

const sortKeySchema = z.tuple([createTextSchema(1000), idSchema]);

/** The code that identifies a quiz across languages, for a row of `quizzes` named `alias`. */
export function buildOriginalCode(alias: string): RawBuilder<string> {
  return sql`coalesce(${sql.id(alias, 'translationOf')}, ${sql.id(alias, 'code')})`;
}

function selectQuizSummaries(
  database: Database,
  userId: string,
): SelectQueryBuilder<DB, 'quizzes', QuizSummary & { titleSearchText: string }> {
  const bestScore = sql<number | null>`(
    select max(score) from quiz_attempts join quizzes as attempted on attempted.id = quiz_id
    where user_id = ${userId} and ${buildOriginalCode('attempted')} = ${buildOriginalCode('quizzes')}
  )`;

  return database
    .selectFrom('quizzes')
    .select(['id', 'title', 'titleSearchText', bestScore.as('bestScore')])
    .select(sql<number>`jsonb_array_length(questions)`.as('questionCount'))
    .where('withdrawn', '=', false)
    .orderBy('titleSearchText')
    .orderBy('id');
}

export async function listQuizzes(
  database: Database,
  userId: string,
  { language, cursor, limit }: QuizQuery,
): Promise<Page<QuizSummary>> {
  let query = selectQuizSummaries(database, userId)
    .where(buildLanguageCondition(language))
    .limit(limit + 1);

  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    query = query.where(sql<boolean>`(title_search_text, id) > (${sortKey})`);
  }

  return createPage(await query.execute(), limit, (row) => [row.titleSearchText, row.id]);
}

export function listArticleQuizzes(
  database: Database,
  userId: string,
  articleId: string,
): Promise<QuizSummary[]> {
  return selectQuizSummaries(database, userId).where('articleId', '=', articleId).execute();
}

export async function getQuizWithAnswers(database: Database, quizId: string): Promise<StoredQuiz> {
  const quiz = await database
    .selectFrom('quizzes')
    .select(['id', 'title', 'notice', 'revision', sql<StoredQuestion[]>`questions`.as('questions')])
    .where('id', '=', quizId)
    .where('withdrawn', '=', false)
    .executeTakeFirst();

  return requireRecord(quiz, `quizId=${quizId}`);
}

export async function getQuiz(database: Database, quizId: string): Promise<Quiz> {
  const quiz = await getQuizWithAnswers(database, quizId);
  return { ...quiz, questions: quiz.questions.map(({ text, options }) => ({ text, options })) };
}

/** Returns the stored attempt, which is an earlier one when `attempt.id` is in use. */
export async function insertAttemptIfAbsent(
  database: Database,
  attempt: QuizAttempt,
): Promise<QuizAttempt> {
  await database
    .insertInto('quizAttempts')
    .values(attempt)
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  return database
    .selectFrom('quizAttempts')
    .select(['id', 'userId', 'quizId', 'answers', 'score', 'takenAt'])
    .where('id', '=', attempt.id)
    .executeTakeFirstOrThrow();
}
