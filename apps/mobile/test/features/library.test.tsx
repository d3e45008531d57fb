import { createUniqueCode } from '@portal/test-support/directory';
import { createArticle, createQuiz, getArticleId } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, setConnected } from '../support/interactions';
import { answerQuiz } from '../support/quizzes';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';
import { waitUntilCached } from '../support/stored-values';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function openArticle(article) {
  return renderPortal({ user, initialUrl: `/library/${await getArticleId(user, article)}` });
}

function listArticleTitles() {
  return screen.getAllByText(/^Article /).map((title) => title.props.children);
}

test('search finds an article by a word in its body', async () => {
  const word = createUniqueCode();
  const article = await createArticle(server, { body: `Introduction.\nAbout ${word}.` });
  await createArticle(server);
  await renderPortal({ user, initialUrl: '/library' });

  await enterText('Search articles', word);

  await waitFor(() => expect(listArticleTitles()).toEqual([article.title]));
});

test('a question lists the article that answers it first', async () => {
  const article = await createArticle(server, { title: 'Article on drinking water' });
  await createArticle(server, { body: 'Wash with water.', publishedDate: '2021-01-01' });
  await renderPortal({ user, initialUrl: '/library' });

  await enterText('Search articles', 'How much water should I drink?');

  await waitFor(() => expect(listArticleTitles()[0]).toBe(article.title));
});

test('lists only the articles of the chosen topic', async () => {
  const article = await createArticle(server, { topic: `Topic ${createUniqueCode()}` });
  await createArticle(server);
  await renderPortal({ user, initialUrl: '/library' });

  await pressControl('radio', article.topic);

  await waitFor(() => expect(listArticleTitles()).toEqual([article.title]));
});

test('opens a related quiz from an article', async () => {
  const article = await createArticle(server);
  const quiz = await createQuiz(server, user, { articleCode: article.code });
  await openArticle(article);

  await pressButton(new RegExp(quiz.title));

  expect(await screen.findByRole('heading', { name: 'Question text 1' })).toBeOnTheScreen();
});

test('shows the score of a related quiz on the return to its article', async () => {
  const article = await createArticle(server);
  const quiz = await createQuiz(server, user, { articleCode: article.code, questionCount: 1 });
  await openArticle(article);
  await pressButton(new RegExp(quiz.title));
  await answerQuiz(['Correct option']);

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /Passed.*100%/ })).toBeOnTheScreen();
});

test('opens a viewed article from the library after an offline restart', async () => {
  const article = await createArticle(server, { body: 'Introduction.\n# Evening habits' });
  const device = await openArticle(article);
  await waitUntilCached(device, 'Evening habits');

  await setConnected(device, false);
  await restartPortal(device, '/library');
  await pressButton(new RegExp(article.title));

  expect(await screen.findByRole('heading', { name: 'Evening habits' })).toBeOnTheScreen();
});
