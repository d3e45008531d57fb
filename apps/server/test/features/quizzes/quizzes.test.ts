import { randomUUID } from 'node:crypto';
import { routes } from '@portal/contract/route-table';
import { buildQuizRows, createQuiz, submitAttempt } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);
const otherUser = await createSignedInUser(server);

async function findSummary({ api }, quiz) {
  const { items } = await api.callRoute(routes.listQuizzes, { query: {} });
  return items.find((item) => item.id === quiz.id);
}

function importQuizRows(items) {
  return server.backOffice.callRoute(routes.importQuizzes, { body: { items } });
}

test('a quiz is sent without correctIndex or explanation', async () => {
  const quiz = await createQuiz(server, user, { questionCount: 1 });

  const response = await fetch(`${server.url}/v1/quizzes/${quiz.id}`, {
    headers: { authorization: `Bearer ${user.token}` },
  });

  expect(Object.keys((await response.json()).questions[0])).toEqual(['text', 'options']);
});

test.each([
  { correctCount: 7, questionCount: 10, score: 70, passed: true },
  { correctCount: 6, questionCount: 10, score: 60, passed: false },
  { correctCount: 16, questionCount: 23, score: 69, passed: false },
  { correctCount: 3, questionCount: 3, score: 100, passed: true },
  { correctCount: 0, questionCount: 3, score: 0, passed: false },
])('$correctCount of $questionCount scores $score', async ({ questionCount, ...expected }) => {
  const quiz = await createQuiz(server, user, { questionCount });

  const result = await submitAttempt(user, quiz, { correctCount: expected.correctCount });

  expect(result).toMatchObject(expected);
});

test('the result reviews each answer', async () => {
  const quiz = await createQuiz(server, user);

  const { questions } = await submitAttempt(user, quiz, { correctCount: 1 });

  expect(questions).toMatchObject([
    { text: 'Question text 1', selectedIndex: 1, correctIndex: 1, explanation: 'Explanation 1' },
    { text: 'Question text 2', selectedIndex: 0, correctIndex: 1, explanation: 'Explanation 2' },
  ]);
});

test('a lower score does not replace the best score', async () => {
  const quiz = await createQuiz(server, user);
  await submitAttempt(user, quiz);

  await submitAttempt(user, quiz, { correctCount: 0 });

  expect(await findSummary(user, quiz)).toMatchObject({ bestScore: 100 });
});

test("does not show another user's score", async () => {
  const quiz = await createQuiz(server, user);

  await submitAttempt(user, quiz);

  expect(await findSummary(otherUser, quiz)).toMatchObject({ bestScore: null });
});

test.each([[[1]], [[1, 1, 1]], [[1, 4]], [[1, -1]]])(
  'refuses answers=%j for two questions',
  async (answers) => {
    const { id: quizId, revision } = await createQuiz(server, user, { questionCount: 2 });

    const request = user.api.callRoute(routes.submitQuizAttempt, {
      params: { quizId },
      query: {},
      body: { id: randomUUID(), revision, answers },
    });

    await expect(request).rejects.toMatchObject({ code: 'invalid_request' });
  },
);

test("refuses the id of another user's attempt", async () => {
  const quiz = await createQuiz(server, user);
  const id = randomUUID();
  await submitAttempt(user, quiz, { id });

  await expect(submitAttempt(otherUser, quiz, { id })).rejects.toMatchObject({
    code: 'id_conflict',
  });
});

test('refuses answers to questions that have since been replaced', async () => {
  const quiz = await createQuiz(server, user);

  await importQuizRows(buildQuizRows({ code: quiz.code, option1: 'Replaced option' }));

  await expect(submitAttempt(user, quiz)).rejects.toMatchObject({ code: 'not_found' });
});

test.each([{ withdrawn: true }, { language: 'tr' }])(
  'the English list omits a quiz with %j',
  async (fields) => {
    const quiz = await createQuiz(server, user);

    await importQuizRows(buildQuizRows({ code: quiz.code, ...fields }));

    expect(await findSummary(user, quiz)).toBeUndefined();
  },
);

test('the next page continues in title order', async () => {
  await createQuiz(server, user, { title: 'Allergies' });
  await createQuiz(server, user, { title: 'Bones' });
  const { nextCursor } = await user.api.callRoute(routes.listQuizzes, { query: { limit: 1 } });

  const { items } = await user.api.callRoute(routes.listQuizzes, {
    query: { limit: 1, cursor: nextCursor },
  });

  expect(items).toMatchObject([{ title: 'Bones' }]);
});

test.each([
  ['title', 'Another title'],
  ['correctOption', 0],
  ['correctOption', 5],
  ['option4', 'Correct option'],
])('the import reports %s=%j in the second row', async (field, value) => {
  const [firstRow, secondRow] = buildQuizRows();

  await expect(importQuizRows([firstRow, { ...secondRow, [field]: value }])).rejects.toMatchObject({
    errors: [{ row: 2, field }],
  });
});

test('the import reports an unknown articleCode', async () => {
  await expect(importQuizRows(buildQuizRows({ articleCode: 'MISSING' }))).rejects.toMatchObject({
    errors: [{ row: 1, field: 'articleCode' }],
  });
});

test('the import refuses a quiz of 51 questions', async () => {
  await expect(importQuizRows(buildQuizRows({ questionCount: 51 }))).rejects.toMatchObject({
    errors: [{ row: 51, message: 'The quiz exceeds 50 questions' }],
  });
});
