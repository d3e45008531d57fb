import { createHash } from 'node:crypto';
import type { InputError } from '@portal/contract/errors';
import { MAX_QUESTION_COUNT, type QuestionImport } from '@portal/contract/quizzes';
import { routes } from '@portal/contract/route-table';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { Database } from '../../database/database.ts';
import { completeRows } from '../../imports/complete-rows.ts';
import type { ImportContext } from '../../imports/import-context.ts';
import { assertNoImportErrors, type ImportRow, type PartialRow } from '../../imports/import-row.ts';
import { resolveReferences } from '../../imports/resolve-references.ts';
import { upsertRows } from '../../imports/upsert-rows.ts';
import {
  listInvalidTranslations,
  listStoredQuestions,
  type QuestionKeyField,
} from './quiz-import-repository.ts';
import type { StoredQuestion } from './quiz-repository.ts';

/** Every row of one quiz must have the same value in these fields. */
const QUIZ_FIELDS = [
  'title',
  'language',
  'articleCode',
  'translationOf',
  'notice',
  'withdrawn',
] as const;

type QuestionRow = ImportRow<QuestionImport>;

interface ImportedQuiz {
  firstRow: QuestionRow;
  questions: StoredQuestion[];
}

function buildQuestion(item: QuestionImport): StoredQuestion {
  return {
    text: item.question,
    options: [item.option1, item.option2, item.option3, item.option4],
    correctIndex: item.correctOption - 1,
    explanation: item.explanation || null,
  };
}

/** `quiz` holds the questions of the preceding rows. */
function listRowErrors({ rowNumber: row, item }: QuestionRow, quiz: ImportedQuiz): InputError[] {
  const { firstRow, questions } = quiz;
  const errors: InputError[] = [];

  for (const field of QUIZ_FIELDS) {
    if (item[field] === firstRow.item[field]) continue;
    errors.push({ row, field, message: `Differs from row ${firstRow.rowNumber} of the same quiz` });
  }

  const { options } = buildQuestion(item);
  for (const [index, option] of options.entries()) {
    if (options.indexOf(option) === index) continue;
    errors.push({
      row,
      field: `option${index + 1}`,
      kind: 'duplicate',
      message: 'Repeats an earlier option',
    });
  }

  if (questions.length === MAX_QUESTION_COUNT) {
    errors.push({
      row,
      field: 'code',
      kind: 'outOfRange',
      message: `The quiz exceeds ${MAX_QUESTION_COUNT} questions`,
    });
  }
  return errors;
}

function groupRowsByQuiz(rows: QuestionRow[]): ImportedQuiz[] {
  const quizByCode = new Map<string, ImportedQuiz>();
  const errors: InputError[] = [];

  for (const row of rows) {
    const quiz = quizByCode.get(row.item.code) ?? { firstRow: row, questions: [] };
    errors.push(...listRowErrors(row, quiz));
    quiz.questions.push(buildQuestion(row.item));
    quizByCode.set(row.item.code, quiz);
  }
  assertNoImportErrors(errors);

  return [...quizByCode.values()];
}

/** Returns `articleId` by quiz code, for the quizzes that have an `articleCode`. */
async function resolveArticleIds(
  database: Database,
  quizzes: ImportedQuiz[],
): Promise<Map<string, string>> {
  const rows = quizzes.flatMap(({ firstRow: { rowNumber, item } }) => {
    const { code, articleCode } = item;
    return articleCode ? [{ rowNumber, item: { code, articleCode } }] : [];
  });
  const resolvedRows = await resolveReferences(database, rows, {
    field: 'articleCode',
    table: 'articles',
    column: 'code',
    idField: 'articleId',
  });

  return new Map(resolvedRows.map(({ item }) => [item.code, item.articleId]));
}

/** Clients receive the revision before they answer, so it must not depend on `correctIndex`. */
function computeRevision(questions: StoredQuestion[]): string {
  const visibleContent = questions.map(({ text, options }) => [text, options]);
  return createHash('sha256').update(JSON.stringify(visibleContent)).digest('base64url');
}

/** Runs after the upsert, because an original can be in the same import as its translation. */
async function assertValidTranslations(database: Database, quizzes: ImportedQuiz[]): Promise<void> {
  const rowNumberByCode = new Map<string | null, number>(
    quizzes.map(({ firstRow }) => [firstRow.item.code, firstRow.rowNumber]),
  );
  const invalidTranslations = await listInvalidTranslations(database);

  assertNoImportErrors(
    invalidTranslations.map(({ code, translationOf }) => ({
      row: rowNumberByCode.get(code) ?? rowNumberByCode.get(translationOf),
      field: 'translationOf',
      message: `code=${code} has translationOf=${translationOf}, which is unknown or is a translation too`,
    })),
  );
}

export async function importQuizzes(
  { transaction }: ImportContext,
  partialRows: PartialRow<QuestionImport, QuestionKeyField>[],
): Promise<void> {
  const rows = await completeRows(
    transaction,
    'quizzes',
    routes.importQuizzes,
    partialRows,
    listStoredQuestions,
  );

  const importedQuizzes = groupRowsByQuiz(rows);
  const articleIdByQuizCode = await resolveArticleIds(transaction, importedQuizzes);

  const quizzes = importedQuizzes.map(({ firstRow: { item }, questions }) => ({
    code: item.code,
    articleId: articleIdByQuizCode.get(item.code) ?? null,
    language: item.language ?? null,
    translationOf: item.translationOf ?? null,
    title: item.title,
    titleSearchText: normalizeSearchText(item.title),
    notice: item.notice || null,
    questions: JSON.stringify(questions),
    revision: computeRevision(questions),
    withdrawn: item.withdrawn,
  }));
  await upsertRows(transaction, 'quizzes', 'code', quizzes);
  await assertValidTranslations(transaction, importedQuizzes);
}
