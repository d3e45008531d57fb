import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import { createLabTest } from '@portal/test-support/home-care';
import { createQuiz, submitAttempt } from '@portal/test-support/library';
import { createSignedInUser } from '@portal/test-support/users';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { enterText, pressControl } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function reopenInTurkish(url: string) {
  await act(async () => router.navigate('/settings'));
  await pressControl('radio', 'Türkçe');
  await screen.findByRole('button', { name: 'Çıkış yap' });
  await act(async () => router.navigate(url));
}

test("a loaded appointment takes its unit's Turkish name", async () => {
  const unit = await createUnit(server, { turkishName: 'Kardiyoloji' });
  const doctor = await createDoctor(server, { unitCode: unit.code });
  await createAppointment(server, user, { doctor });
  await renderPortal({ user, initialUrl: '/appointments' });
  await screen.findByText(new RegExp(unit.name));

  await reopenInTurkish('/appointments');

  expect(await screen.findByText(/Kardiyoloji/)).toBeOnTheScreen();
});

test('a search for the English name of a lab test lists its Turkish name', async () => {
  await createLabTest(server, { name: 'Zinc', turkishName: 'Çinko' });
  await renderPortal({ user, initialUrl: '/quizzes' });
  await screen.findByText('Test your knowledge');
  await reopenInTurkish('/request-home-care/customPackage/tests');

  await enterText('Tahlil ara', 'zinc');

  expect(await screen.findByRole('checkbox', { name: /Çinko/ })).toBeOnTheScreen();
});

test('a quiz that was passed in English is passed in Turkish', async () => {
  const quiz = await createQuiz(server, user, { language: 'en' });
  await createQuiz(server, user, { title: 'Aşılar', language: 'tr', translationOf: quiz.code });
  await submitAttempt(user, quiz);
  await renderPortal({ user, initialUrl: '/quizzes' });
  await screen.findByText('Test your knowledge');

  await reopenInTurkish('/quizzes');

  expect(await screen.findByRole('button', { name: /Aşılar.*Geçtiniz/ })).toBeOnTheScreen();
});
