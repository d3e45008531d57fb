import { routes } from '@portal/contract/route-table';
import {
  createContact,
  createEmailAddress,
  createIncorrectCode,
  createSignedInUser,
  receiveCode,
  requestSignInCode,
} from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { countOutcomes } from '../../support/request-outcomes.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createSignInRequests } from './sign-in-requests.ts';

const server = await getTestServer();
const { sendCodeRequest, submitCode } = createSignInRequests(server);

function submitIncorrectCodes({ challengeId, verificationCode }, attemptCount: number) {
  const incorrectCode = createIncorrectCode(verificationCode);
  return countOutcomes(
    Array.from({ length: attemptCount }, () =>
      submitCode({ challengeId, verificationCode: incorrectCode }),
    ),
  );
}

test.each([
  ['+905321112201', '0532 111 22 01'],
  ['+905321112202', '(532) 111-2202'],
  ['+905321112203', '0090 532 111 22 03'],
  ['+905321112204', '90 532 111 22 04'],
])('signs in to the account of %s with the number typed as %s', async (phone, typedPhone) => {
  const user = await createSignedInUser(server, { phone });

  const { result, verificationCode } = await receiveCode(server, user.email, () =>
    sendCodeRequest({ phone: typedPhone }),
  );

  expect(await submitCode({ ...result, verificationCode })).toMatchObject({ userId: user.userId });
});

test('rejects text that is not a phone number', async () => {
  await expect(sendCodeRequest({ phone: '12' })).rejects.toMatchObject({ code: 'invalid_phone' });
});

test('returns a challenge for an unknown number', async () => {
  expect(await sendCodeRequest({ phone: '(212) 555-0143' })).toEqual({
    challengeId: expect.any(String),
    codeLength: 6,
    formattedPhone: '+90 212 555 01 43',
  });
});

test('emails a notice without a code when the registered number is in use', async () => {
  const user = await createSignedInUser(server);
  const otherEmail = createEmailAddress();

  await sendCodeRequest({ phone: user.phone, email: otherEmail });

  const [mail] = await server.listMail(otherEmail);
  expect(mail.text).toContain('contact the hospital');
  expect(mail.text).not.toMatch(/\d{6}/);
});

test('refuses a registration code after another address has registered the number', async () => {
  const contact = createContact();
  const pendingRegistration = await requestSignInCode(server, contact);
  await createSignedInUser(server, { phone: contact.phone });

  await expect(submitCode(pendingRegistration)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('writes the email in the requested language', async () => {
  const contact = createContact();

  await sendCodeRequest({ ...contact, language: 'tr' });

  expect(await server.listMail(contact.email)).toMatchObject([{ subject: 'Giriş kodunuz' }]);
});

test.each([
  { language: 'tr', expectedLanguage: 'tr' },
  { language: undefined, expectedLanguage: 'en' },
])(
  'a sign-in with language=$language leaves the account in $expectedLanguage',
  async ({ language, expectedLanguage }) => {
    const user = await createSignedInUser(server, { language: 'en' });
    const body = await requestSignInCode(server, { ...user, language: 'tr' });

    await submitCode({ ...body, language });

    expect(await user.api.callRoute(routes.getAccount, {})).toMatchObject({
      language: expectedLanguage,
    });
  },
);

test('accepts a code once', async () => {
  const body = await requestSignInCode(server, createContact());

  expect(await countOutcomes([submitCode(body), submitCode(body), submitCode(body)])).toEqual({
    success: 1,
    invalid_code: 2,
  });
});

test('refuses a code after 10 minutes', async () => {
  const body = await requestSignInCode(server, createContact());

  await server.clock.advanceTime({ minutes: 10 });

  await expect(submitCode(body)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('does not store the code', async () => {
  const { challengeId, verificationCode } = await requestSignInCode(server, createContact());

  const row = await server.database
    .selectFrom('verificationCodes')
    .select('codeHash')
    .where('subjectId', '=', challengeId)
    .executeTakeFirstOrThrow();

  expect(row.codeHash).not.toContain(verificationCode);
});

test('compares 5 of 200 concurrent attempts', async () => {
  const body = await requestSignInCode(server, createContact());

  expect(await submitIncorrectCodes(body, 200)).toEqual({
    invalid_code: 5,
    too_many_attempts: 195,
  });
});

test('refuses the correct code after 5 incorrect attempts', async () => {
  const body = await requestSignInCode(server, createContact());

  await submitIncorrectCodes(body, 5);

  await expect(submitCode(body)).rejects.toMatchObject({ code: 'too_many_attempts' });
});

test.each([
  { field: 'phone', createBody: ({ phone }) => ({ phone }) },
  { field: 'email', createBody: ({ email }) => ({ ...createContact(), email }) },
])('accepts 5 of 20 concurrent code requests for one $field', async ({ createBody }) => {
  const contact = createContact();

  const requests = Array.from({ length: 20 }, () => sendCodeRequest(createBody(contact)));

  expect(await countOutcomes(requests)).toEqual({ success: 5, too_many_codes: 15 });
});

test('accepts a code request an hour after the limit was reached', async () => {
  const contact = createContact();
  await Promise.all(Array.from({ length: 5 }, () => sendCodeRequest(contact)));

  await server.clock.advanceTime({ hours: 1 });

  expect(await sendCodeRequest(contact)).toHaveProperty('challengeId');
});

test('sends the code when the mail relay becomes available again', async () => {
  const contact = createContact();
  server.mailSender.isAvailable = false;
  await sendCodeRequest(contact);
  await server.runDueJobs();

  server.mailSender.isAvailable = true;
  await server.clock.advanceTime({ minutes: 1 });

  expect(await server.listMail(contact.email)).toHaveLength(1);
});

test.each([
  { outcome: 'confirmed', reply: () => Promise.resolve() },
  { outcome: 'retried', reply: () => Promise.reject(new Error('ETIMEDOUT')) },
])("refuses the code of a $outcome email to the account's previous address", async ({ reply }) => {
  const { phone, email } = await createSignedInUser(server);
  server.mailSender.interceptNextReply(reply);
  const { result, verificationCode } = await receiveCode(server, email, () =>
    sendCodeRequest({ phone }),
  );

  await server.backOffice.callRoute(routes.changeAccountEmail, {
    body: { phone, email: createEmailAddress() },
  });
  await server.clock.advanceTime({ minutes: 1 });
  await server.runDueJobs();

  await expect(submitCode({ ...result, verificationCode })).rejects.toMatchObject({
    code: 'invalid_code',
  });
});
