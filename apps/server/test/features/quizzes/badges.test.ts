import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { createBadge, createQuiz, submitAttempt } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { importExampleCsv } from '../../support/import-requests.ts';
import { TEST_START_TIME } from '../../support/fake-clock.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();

let user;
let quiz;
beforeEach(async () => {
  await server.database.deleteFrom('userBadges').execute();
  await server.database.deleteFrom('badges').execute();
  user = await createSignedInUser(server);
  quiz = await createQuiz(server, user, { questionCount: 10 });
});

async function listBadges(query = {}) {
  return (await user.api.callRoute(routes.listBadges, { query })).items;
}

test.each([
  [6, []],
  [7, ['quizzesPassed']],
  [9, ['quizzesPassed']],
  [10, ['quizzesPassed', 'perfectScore']],
])('%i correct answers of 10 earn %j', async (correctCount, expectedRuleTypes) => {
  await createBadge(server, { ruleType: 'quizzesPassed' });
  await createBadge(server, { ruleType: 'perfectScore' });

  const { newBadges } = await submitAttempt(user, quiz, { correctCount });

  expect(newBadges.map((badge) => badge.ruleType)).toEqual(expectedRuleTypes);
});

test.each(['quizzesPassed', 'perfectScore'])('%s counts a repeated quiz once', async (ruleType) => {
  await createBadge(server, { ruleType, threshold: 2 });

  await submitAttempt(user, quiz);
  await submitAttempt(user, quiz);

  expect(await listBadges()).toMatchObject([{ progress: 1, threshold: 2, earnedAt: null }]);
});

test('20 concurrent attempts award a badge once', async () => {
  await createBadge(server);

  const results = await Promise.all(Array.from({ length: 20 }, () => submitAttempt(user, quiz)));

  expect(results.flatMap((result) => result.newBadges)).toHaveLength(1);
});

test('concurrent attempts at five quizzes reach a threshold of five', async () => {
  await createBadge(server, { threshold: 5 });
  const quizzes = await Promise.all(Array.from({ length: 5 }, () => createQuiz(server, user)));

  const results = await Promise.all(quizzes.map((item) => submitAttempt(user, item)));

  expect(results.flatMap((result) => result.newBadges)).toHaveLength(1);
});

test('a repeated request returns the same result, with its new badge', async () => {
  await createBadge(server);
  const id = randomUUID();
  const expectedResult = await submitAttempt(user, quiz, { id });

  expect(await submitAttempt(user, quiz, { id })).toEqual(expectedResult);
});

test('a later attempt keeps the first earnedAt', async () => {
  await createBadge(server);
  await submitAttempt(user, quiz);
  await server.clock.advanceTime({ hours: 1 });

  await submitAttempt(user, quiz);

  expect(await listBadges()).toMatchObject([{ earnedAt: TEST_START_TIME }]);
});

test("another user's attempt earns nothing", async () => {
  await createBadge(server);

  await submitAttempt(await createSignedInUser(server), quiz);

  expect(await listBadges()).toMatchObject([{ progress: 0, earnedAt: null }]);
});

test('awards a badge that is published after the user met its rule', async () => {
  await submitAttempt(user, quiz);

  await createBadge(server);

  expect(await listBadges()).toMatchObject([{ earnedAt: TEST_START_TIME }]);
});

test('a withdrawn badge cannot be earned', async () => {
  await createBadge(server, { withdrawn: true });

  await submitAttempt(user, quiz);

  expect(await listBadges()).toEqual([]);
});

test('an earned badge stays after it is withdrawn', async () => {
  const badge = await createBadge(server);
  await submitAttempt(user, quiz);

  await createBadge(server, { ...badge, withdrawn: true });

  expect(await listBadges()).toMatchObject([{ name: badge.name }]);
});

test.each([
  ['en', ['Five perfect scores', 'Ten passed']],
  ['tr', ['Beş tam puan', 'On test tamam']],
])('lists the badges of the example CSV file in language=%s', async (language, expectedNames) => {
  await importExampleCsv(server, 'badges');

  const badges = await listBadges({ language });

  expect(badges.map((badge) => badge.name)).toEqual(expectedNames);
});
