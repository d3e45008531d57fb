import { routes } from '@portal/contract/route-table';
import { createBadge, createQuiz, submitAttempt } from '@portal/test-support/library';
import { createTestClient } from '@portal/test-support/test-backend';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { installation, startUpgradedServer } from '../../support/upgraded-server.ts';

const server = await getTestServer();
await createBadge(server, { threshold: 2 });

let user, original, translation;
beforeEach(async () => {
  user = await createSignedInUser(server);
  original = await createQuiz(server, user, { language: 'en' });
  translation = await createQuiz(server, user, { language: 'tr', translationOf: original.code });
});

async function getBestScore(quiz, language) {
  const { items } = await user.api.callRoute(routes.listQuizzes, { query: { language } });
  return items.find(({ id }) => id === quiz.id).bestScore;
}

test('a translation shows the score of its original', async () => {
  await submitAttempt(user, original);

  expect(await getBestScore(translation, 'tr')).toBe(100);
});

test('an original shows the score of its translation', async () => {
  await submitAttempt(user, translation);

  expect(await getBestScore(original, 'en')).toBe(100);
});

test('a pass in each language counts once toward a badge', async () => {
  await submitAttempt(user, original);
  await submitAttempt(user, translation);

  const { items } = await user.api.callRoute(routes.listBadges, { query: {} });

  expect(items).toMatchObject([{ progress: 1, earnedAt: null }]);
});

test('an attempt from before the quizzes were linked counts for both', async () => {
  const quiz = await createQuiz(server, user, { language: 'tr' });
  await submitAttempt(user, quiz);

  await createQuiz(server, user, { code: quiz.code, language: 'tr', translationOf: original.code });

  expect(await getBestScore(original, 'en')).toBe(100);
});

test.each([
  ['an unknown quiz', () => ({ translationOf: 'UNKNOWN' })],
  ['a translation', () => ({ translationOf: translation.code })],
  ['the quiz itself', () => ({ code: 'SELF', translationOf: 'SELF' })],
  [
    'another quiz, in a quiz that has a translation',
    async () => ({ code: original.code, translationOf: (await createQuiz(server, user)).code }),
  ],
])('the import refuses a translationOf that names %s', async (_case, buildFields) => {
  await expect(createQuiz(server, user, await buildFields())).rejects.toMatchObject({
    errors: [{ row: 1, field: 'translationOf' }],
  });
});

test('the upgrade links quizzes whose codes differ only in their language suffix', async () => {
  const upgradedServer = await startUpgradedServer({
    setupSql: `
      update public.quizzes set code = 'SLEEP-EN', language = 'en';
      insert into public.quizzes (code, language, title, title_search_text, questions, revision, withdrawn)
      select new_code, 'tr', new_code, new_code, questions, revision, false
      from public.quizzes, unnest(array['SALT-TR', 'SLEEP-TR']) as new_code
    `,
  });
  onTestFinished(upgradedServer.stop);
  const api = createTestClient(upgradedServer.url, installation.user.token);

  const { items } = await api.callRoute(routes.listQuizzes, { query: { language: 'tr' } });

  expect(items).toMatchObject([
    { title: 'SALT-TR', bestScore: null },
    { title: 'SLEEP-TR', bestScore: 100 },
  ]);
});
