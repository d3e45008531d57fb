import type { BadgeImport, QuestionImport } from '@portal/contract/quizzes';
import { sql } from 'kysely';
import type { Database } from '../../database/database.ts';
import type { StoredItem } from '../../imports/import-row.ts';
import { matchCodes } from '../../imports/reference-repository.ts';
import type { StoredQuestion } from './quiz-repository.ts';

export type QuestionKeyField = 'code' | 'question' | 'option1';
type QuestionKey = Pick<QuestionImport, QuestionKeyField>;

/** A badge without a Turkish name stores `name` in its place. */
export function listStoredBadges(
  database: Database,
  keys: { code: string }[],
): Promise<StoredItem<BadgeImport>[]> {
  const codes = keys.map((key) => key.code);

  return database
    .selectFrom('badges')
    .select(['code', 'name', 'ruleType', 'threshold', 'withdrawn'])
    .select(sql<string | null>`nullif(turkish_name, name)`.as('turkishName'))
    .where(matchCodes('badges.code', codes))
    .execute();
}

/** `option1` only distinguishes questions that have the same text. */
function findQuestion(questions: StoredQuestion[], key: QuestionKey): StoredQuestion | undefined {
  const matches = questions.filter(({ text }) => text === key.question);

  return matches.length === 1
    ? matches[0]
    : matches.find(({ options }) => options[0] === key.option1);
}

/** A new question of a stored quiz gets the fields of that quiz, and null in its own. */
export async function listStoredQuestions(
  database: Database,
  keys: QuestionKey[],
): Promise<StoredItem<QuestionImport>[]> {
  const codes = keys.map((key) => key.code);
  const quizzes = await database
    .selectFrom('quizzes')
    .leftJoin('articles', 'articles.id', 'quizzes.articleId')
    .select(['quizzes.code', 'quizzes.title', 'quizzes.language', 'quizzes.notice'])
    .select(['quizzes.withdrawn', 'quizzes.questions', 'articles.code as articleCode'])
    .select('quizzes.translationOf')
    .where(matchCodes('quizzes.code', codes))
    .execute();
  const quizByCode = new Map(quizzes.map((quiz) => [quiz.code, quiz]));

  return keys.flatMap((key) => {
    const quiz = quizByCode.get(key.code);
    if (!quiz) return [];

    const question = findQuestion(quiz.questions as unknown as StoredQuestion[], key);
    return {
      ...quiz,
      question: key.question,
      option1: key.option1,
      option2: question?.options[1] ?? null,
      option3: question?.options[2] ?? null,
      option4: question?.options[3] ?? null,
      correctOption: question ? question.correctIndex + 1 : null,
      explanation: question?.explanation ?? null,
    };
  });
}

/** Lists the translations whose original does not exist or is a translation too. */
export function listInvalidTranslations(
  database: Database,
): Promise<{ code: string; translationOf: string | null }[]> {
  const originalCodes = database
    .selectFrom('quizzes')
    .select('code')
    .where('translationOf', 'is', null);

  return database
    .selectFrom('quizzes')
    .select(['code', 'translationOf'])
    .where('translationOf', 'is not', null)
    .where('translationOf', 'not in', originalCodes)
    .execute();
}
