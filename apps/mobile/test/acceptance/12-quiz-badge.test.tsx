import { createUniqueCode } from '@portal/test-support/directory';
import { createBadge, createQuiz } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { answerQuiz } from '../support/quizzes';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

test('scoring 100% on a first quiz earns a perfect-score badge in the badges grid', async () => {
  const user = await createSignedInUser(server);
  const badge = await createBadge(server, { ruleType: 'perfectScore', threshold: 1 });
  // The title sorts before the quizzes of other tests, so the virtualized list renders it.
  const title = `Allergies ${createUniqueCode()}`;
  await createQuiz(server, user, { title, questionCount: 2 });
  await renderPortal({ user, initialUrl: '/more' });

  await pressButton(/^Quizzes/);
  await pressButton(new RegExp(`^${title}`));
  await answerQuiz(['Correct option', 'Correct option']);
  await screen.findByRole('heading', { name: '100%' });
  await pressButton('Done');
  await pressButton(/^Your badges/);

  expect(
    await screen.findByRole('listitem', { name: new RegExp(`${badge.name}.*Earned`) }),
  ).toBeOnTheScreen();
});
