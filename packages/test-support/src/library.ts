import { randomUUID } from 'node:crypto';
import type { ArticleImport } from '@portal/contract/library';
import type { BadgeImport, QuestionImport, Quiz } from '@portal/contract/quizzes';
import { routes } from '@portal/contract/route-table';
import { createUniqueCode } from './directory.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

const CORRECT_INDEX = 1;
const INCORRECT_INDEX = 0;

type QuizOptions = Partial<QuestionImport> & { questionCount?: number };

export async function createArticle(server: TestBackend, overrides: Partial<ArticleImport> = {}) {
  const code = createUniqueCode();
  const article = {
    code,
    topic: 'Sleep',
    title: `Article ${code}`,
    body: 'Keep regular hours.',
    publishedDate: '2020-01-01',
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importArticles, { body: { items: [article] } });
  return article;
}

export async function getArticleId(user: TestProfile, { title }: { title: string }) {
  const { items } = await user.api.callRoute(routes.listArticles, { query: { search: title } });
  return items[0]!.id;
}

/** In each question, the option `Correct option` is the correct one. */
export function buildQuizRows({ questionCount = 2, ...overrides }: QuizOptions = {}) {
  const code = createUniqueCode();

  return Array.from({ length: questionCount }, (_, index) => ({
    code,
    title: `Quiz ${code}`,
    question: `Question text ${index + 1}`,
    option1: 'Incorrect option',
    option2: 'Correct option',
    option3: 'Third option',
    option4: 'Fourth option',
    correctOption: CORRECT_INDEX + 1,
    explanation: `Explanation ${index + 1}`,
    ...overrides,
  }));
}

/** Publishes a quiz and returns it as `user` receives it. */
export async function createQuiz(server: TestBackend, user: TestProfile, options?: QuizOptions) {
  const items = buildQuizRows(options);
  const { code, title, language } = items[0]!;
  await server.backOffice.callRoute(routes.importQuizzes, { body: { items } });

  const quizzes = await user.api.callRoute(routes.listQuizzes, { query: { language, limit: 200 } });
  const quizId = quizzes.items.find((quiz) => quiz.title === title)!.id;

  return { code, ...(await user.api.callRoute(routes.getQuiz, { params: { quizId } })) };
}

/** Answers the first `correctCount` questions correctly; by default, all of them. */
export function submitAttempt(
  user: TestProfile,
  quiz: Quiz,
  { correctCount = quiz.questions.length, id = randomUUID() } = {},
) {
  const answers = quiz.questions.map((_, index) =>
    index < correctCount ? CORRECT_INDEX : INCORRECT_INDEX,
  );

  return user.api.callRoute(routes.submitQuizAttempt, {
    params: { quizId: quiz.id },
    query: {},
    body: { id, revision: quiz.revision, answers },
  });
}

export async function createBadge(server: TestBackend, overrides: Partial<BadgeImport> = {}) {
  const code = createUniqueCode();
  const badge = {
    code,
    name: `Badge ${code}`,
    ruleType: 'quizzesPassed' as const,
    threshold: 1,
    ...overrides,
  };

  await server.backOffice.callRoute(routes.importBadges, { body: { items: [badge] } });
  return badge;
}
