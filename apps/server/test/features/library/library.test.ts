import { routes } from '@portal/contract/route-table';
import { createArticle, createQuiz, getArticleId } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { importExampleCsv } from '../../support/import-requests.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

beforeEach(async () => {
  await server.database.deleteFrom('quizzes').execute();
  await server.database.deleteFrom('articles').execute();
});

async function listTitles(query = {}) {
  const { items } = await user.api.callRoute(routes.listArticles, { query });
  return items.map((article) => article.title);
}

function getArticle(articleId) {
  return user.api.callRoute(routes.getArticle, { params: { articleId } });
}

test('lists the newest article first', async () => {
  await createArticle(server, { title: 'Older', publishedDate: '2027-01-01' });
  await createArticle(server, { title: 'Newer', publishedDate: '2027-01-11' });

  expect(await listTitles()).toEqual(['Newer', 'Older']);
});

test('lists the articles in the requested language and those without a language', async () => {
  await createArticle(server, { title: 'English', language: 'en' });
  await createArticle(server, { title: 'Turkish', language: 'tr' });
  await createArticle(server, { title: 'Any' });

  expect((await listTitles({ language: 'tr' })).toSorted()).toEqual(['Any', 'Turkish']);
});

test('lists each topic that has a published article once', async () => {
  await createArticle(server, { topic: 'Sleep' });
  await createArticle(server, { topic: 'Sleep' });
  await createArticle(server, { topic: 'Heart' });
  await createArticle(server, { topic: 'Skin', withdrawn: true });

  const { items } = await user.api.callRoute(routes.listArticleTopics, { query: {} });

  expect(items).toEqual(['Heart', 'Sleep']);
});

test('filters by topic', async () => {
  await createArticle(server, { topic: 'Sleep' });
  const { title } = await createArticle(server, { topic: 'Heart' });

  expect(await listTitles({ topic: 'Heart' })).toEqual([title]);
});

test.each(['ilaç', 'İLAÇ', 'ILAC'])('search %s finds a word in the body', async (search) => {
  await createArticle(server);
  const { title } = await createArticle(server, { body: 'İlaçlarınızı düzenli alın.' });

  expect(await listTitles({ search })).toEqual([title]);
});

test('search treats % as text', async () => {
  await createArticle(server);
  const { title } = await createArticle(server, { body: 'Lose 5% of your weight.' });

  expect(await listTitles({ search: '%' })).toEqual([title]);
});

test('search pages list title matches before body matches', async () => {
  await createArticle(server, { title: 'Salt', publishedDate: '2026-01-01' });
  await createArticle(server, { title: 'Bread', body: 'Has salt.', publishedDate: '2026-03-01' });
  await createArticle(server, { title: 'Cheese', body: 'Has salt.', publishedDate: '2026-02-01' });

  const firstPage = await user.api.callRoute(routes.listArticles, {
    query: { search: 'salt', limit: 1 },
  });
  const otherTitles = await listTitles({ search: 'salt', cursor: firstPage.nextCursor });

  expect([firstPage.items[0].title, ...otherTitles]).toEqual(['Salt', 'Bread', 'Cheese']);
});

test('the excerpt is the first paragraph', async () => {
  const article = await createArticle(server, { body: '# Heading\nFirst.\nSecond.' });

  expect(await getArticle(await getArticleId(user, article))).toMatchObject({ excerpt: 'First.' });
});

test('an article has only its related quizzes', async () => {
  const article = await createArticle(server);
  const quiz = await createQuiz(server, user, { articleCode: article.code, questionCount: 3 });
  await createQuiz(server, user);

  const { quizzes } = await getArticle(await getArticleId(user, article));

  expect(quizzes).toEqual([{ id: quiz.id, title: quiz.title, questionCount: 3, bestScore: null }]);
});

test('does not list an article before its publishedDate', async () => {
  await createArticle(server, { publishedDate: '2027-01-12' });

  expect(await listTitles()).toEqual([]);
});

test('a withdrawn article cannot be read', async () => {
  const article = await createArticle(server);
  const articleId = await getArticleId(user, article);

  await createArticle(server, { ...article, withdrawn: true });

  await expect(getArticle(articleId)).rejects.toMatchObject({ code: 'not_found' });
});

test('a corrected article keeps its id', async () => {
  const article = await createArticle(server);
  const articleId = await getArticleId(user, article);

  await createArticle(server, { ...article, body: 'Corrected.' });

  expect(await getArticle(articleId)).toMatchObject({ body: 'Corrected.' });
});

test('imports the example CSV files of an article and its quiz', async () => {
  await importExampleCsv(server, 'articles');
  await importExampleCsv(server, 'quizzes');

  expect(await getArticle(await getArticleId(user, { title: 'wash my hands' }))).toMatchObject({
    body: expect.stringContaining('\n# When it matters most\n'),
    quizzes: [{ title: 'Clean hands', questionCount: 2 }],
  });
});
