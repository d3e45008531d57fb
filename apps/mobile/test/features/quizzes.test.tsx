import { createBadge, createQuiz, submitAttempt } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { pressButton, pressControl, setAppStatus } from '../support/interactions';
import { answerQuiz } from '../support/quizzes';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
let quiz;
beforeEach(async () => {
  user = await createSignedInUser(server);
  quiz = await createQuiz(server, user, { questionCount: 2 });
});

async function openQuiz() {
  const device = await renderPortal({ user, initialUrl: '/more' });
  await screen.findByRole('button', { name: /^Quizzes/ });
  await act(async () => router.navigate(`/quiz/${quiz.id}`));
  await screen.findByText('Question text 1');

  return device;
}

test('requires an answer before the next question', async () => {
  await openQuiz();

  expect(screen.getByRole('button', { name: 'Next question' })).toBeDisabled();
  expect(screen.queryByText('Question text 2')).toBeNull();
});

test('Back shows the previous question with its answer', async () => {
  await openQuiz();
  await pressControl('radio', 'Third option');
  await pressButton('Next question');

  await act(async () => router.back());

  expect(await screen.findByText('Question text 1')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Third option' })).toBeChecked();
});

test('Back on the first question asks before it discards the answers', async () => {
  const device = await openQuiz();
  await pressControl('radio', 'Third option');

  await act(async () => router.back());

  expect(await screen.findByRole('button', { name: /^Quizzes/ })).toBeOnTheScreen();
  expect(device.dialogs.confirmAction).toHaveBeenCalledTimes(1);
});

test('a link to a tab leaves the quiz from a later question', async () => {
  await openQuiz();
  await pressControl('radio', 'Third option');
  await pressButton('Next question');

  await act(async () => router.dismissTo('/library'));

  expect(await screen.findByLabelText('Search articles')).toBeOnTheScreen();
});

test('reviews an incorrect answer with the correct one and its explanation', async () => {
  await openQuiz();

  await answerQuiz(['Third option', 'Fourth option']);

  expect(await screen.findByText('Not passed this time')).toBeOnTheScreen();
  expect(screen.getAllByText('Correct option')).toHaveLength(2);
  expect(screen.getByText('Explanation 2')).toBeOnTheScreen();
});

test('shows the new badge when the submission is repeated after a lost response', async () => {
  const badge = await createBadge(server);
  const device = await openQuiz();
  device.network.injectFault({ method: 'POST', pathPattern: /attempts$/, stage: 'responseLost' });
  await answerQuiz(['Correct option', 'Correct option']);
  await screen.findByRole('alert');

  await pressButton('See my score');

  expect(await screen.findByText(badge.name)).toBeOnTheScreen();
});

test('starts again when the questions were replaced during the attempt', async () => {
  const device = await openQuiz();
  await pressControl('radio', 'Correct option');
  await pressButton('Next question');

  await setAppStatus(device, 'background');
  await createQuiz(server, user, { code: quiz.code, option1: 'Replaced option' });
  await setAppStatus(device, 'active');

  expect(await screen.findByText(/the quiz has started again/)).toBeOnTheScreen();
  expect(screen.getByText('Question text 1')).toBeOnTheScreen();
});

test('starts again when the server refuses answers to replaced questions', async () => {
  await openQuiz();
  await createQuiz(server, user, { code: quiz.code, option1: 'Replaced option' });

  await answerQuiz(['Third option', 'Fourth option']);

  expect(await screen.findByText(/the quiz has started again/)).toBeOnTheScreen();
});

test('shows the progress toward a locked badge', async () => {
  await createBadge(server, { code: 'PASSED-7', threshold: 7 });
  await submitAttempt(user, quiz);

  await renderPortal({ user, initialUrl: '/quizzes/badges' });

  expect(await screen.findByRole('progressbar', { name: 'Locked: 1 of 7' })).toBeOnTheScreen();
});
