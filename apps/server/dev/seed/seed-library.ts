import { addDays } from '@portal/contract/calendar-dates';
import type { Language } from '@portal/contract/fields';
import { routes } from '@portal/contract/route-table';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import { ENGLISH_ARTICLES } from './library/english-articles.ts';
import { ENGLISH_QUIZZES } from './library/english-quizzes.ts';
import type { SampleArticle, SampleQuiz } from './library/sample-content.ts';
import { TURKISH_ARTICLES } from './library/turkish-articles.ts';
import { TURKISH_QUIZZES } from './library/turkish-quizzes.ts';
import type { SeedContext } from './seed-context.ts';

const PUBLICATION_INTERVAL_DAYS = 7;

const NOTICE_BY_LANGUAGE: Record<Language, string> = {
  en: 'Sample content. No clinician has reviewed it.',
  tr: 'Örnek içeriktir. Bir hekim tarafından incelenmemiştir.',
};

const SAMPLE_BADGES = [
  { ruleType: 'quizzesPassed', threshold: 1, name: 'First step', turkishName: 'İlk adım' },
  { ruleType: 'quizzesPassed', threshold: 3, name: 'Keen learner', turkishName: 'Meraklı okur' },
  { ruleType: 'quizzesPassed', threshold: 6, name: 'Well informed', turkishName: 'Bilgi küpü' },
  { ruleType: 'perfectScore', threshold: 1, name: 'Perfect score', turkishName: 'Tam puan' },
  { ruleType: 'perfectScore', threshold: 3, name: 'Hat-trick', turkishName: 'Üçte üç' },
  { ruleType: 'perfectScore', threshold: 6, name: 'Champion', turkishName: 'Şampiyon' },
] as const;

async function publishArticles(
  { backOffice, firstSeedDate }: SeedContext,
  language: Language,
  articles: SampleArticle[],
): Promise<void> {
  const items = articles.map((article, index) => ({
    ...article,
    code: `${article.code}-${language}`,
    language,
    notice: NOTICE_BY_LANGUAGE[language],
    publishedDate: addDays(firstSeedDate, -index * PUBLICATION_INTERVAL_DAYS),
  }));

  await backOffice.callRoute(routes.importArticles, { body: { items } });
}

async function publishQuizzes(
  { backOffice }: SeedContext,
  language: Language,
  quizzes: SampleQuiz[],
): Promise<void> {
  const items = quizzes.flatMap(({ articleCode, title, questions }) =>
    questions.map(({ options: [option1, option2, option3, option4], ...question }) => ({
      ...question,
      code: `${articleCode}-${language}`,
      articleCode: `${articleCode}-${language}`,
      translationOf: language === 'en' ? undefined : `${articleCode}-en`,
      title,
      language,
      notice: NOTICE_BY_LANGUAGE[language],
      option1,
      option2,
      option3,
      option4,
    })),
  );

  await backOffice.callRoute(routes.importQuizzes, { body: { items } });
}

async function publishBadges({ backOffice }: SeedContext): Promise<void> {
  const items = SAMPLE_BADGES.map((badge) => ({
    ...badge,
    code: `${badge.ruleType}-${badge.threshold}`,
  }));

  await backOffice.callRoute(routes.importBadges, { body: { items } });
}

/** Passes one quiz with one incorrect answer, so that the perfect-score badge is still to earn. */
async function submitDemoAttempt({ demoUser: { api } }: SeedContext): Promise<void> {
  const { items } = await api.callRoute(routes.listQuizzes, { query: {} });
  const quiz = items.find(({ title }) => title === 'Better sleep');
  if (!quiz || quiz.bestScore !== null) return;

  const params = { quizId: quiz.id };
  const { revision } = await api.callRoute(routes.getQuiz, { params });
  await api.callRoute(routes.submitQuizAttempt, {
    params,
    query: {},
    body: { id: deriveUuid('quiz-attempt'), revision, answers: [2, 0, 3, 0] },
  });
}

export async function seedLibrary(context: SeedContext): Promise<void> {
  await publishArticles(context, 'en', ENGLISH_ARTICLES);
  await publishArticles(context, 'tr', TURKISH_ARTICLES);
  await publishQuizzes(context, 'en', ENGLISH_QUIZZES);
  await publishQuizzes(context, 'tr', TURKISH_QUIZZES);
  await publishBadges(context);
  await submitDemoAttempt(context);
}
