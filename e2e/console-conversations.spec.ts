import { expect } from '@playwright/test';
import { createLinkedUser } from '@portal/test-support/access-log';
import {
  createAcceptingUnit,
  getConversation,
  sendConversationMessage,
  startConversation,
} from '@portal/test-support/conversations';
import { createDoctor } from '@portal/test-support/directory';
import { uploadDocument } from '@portal/test-support/documents';
import { listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { createPng } from '@portal/test-support/png';
import { SAMPLE_CLINICIAN_EMAIL } from '../apps/server/dev/identity-provider/sample-staff.ts';
import {
  clickButton,
  expectNoAxeViolations,
  performAction,
  signIn,
  test,
} from './support/console-fixtures.ts';

const QUESTION = 'Is <b>this</b> too high?';
const REPLY = 'It is within the range.';

/** Opens a question about a result, with an attached photo, from the clinician's queue. */
async function openConversation(page, server) {
  const user = await createLinkedUser(server);
  const unit = await createAcceptingUnit(server, user);
  await createDoctor(server, { unitCode: unit.code, email: SAMPLE_CLINICIAN_EMAIL });
  await publishLabReport(server, user.patientNumber);
  const [report] = await listLabReports(user);
  const photo = await uploadDocument(server, user, { title: 'Diet diary', content: createPng() });
  const conversation = await startConversation(user, {
    unitId: unit.id,
    subjectKind: 'labReport',
    subjectId: report.id,
    text: QUESTION,
    documentIds: [photo.id],
  });

  await signIn(page, 'clinician', '/questions');
  await page.getByRole('row', { name: user.patientNumber }).getByRole('link').click();
  await expect(page.getByText(QUESTION)).toBeVisible();

  return { user, conversation };
}

test('a clinician reads the result and opens the attachment', async ({ page, context, server }) => {
  await openConversation(page, server);
  await expect(page.getByRole('row', { name: 'Glucose' })).toContainText('mg/dL');
  await expectNoAxeViolations(page);

  const [attachmentPage] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Diet diary' }).click(),
  ]);

  await expect(attachmentPage.getByRole('img')).toBeVisible();
});

test('a clinician replies and closes the conversation', async ({ page, server }) => {
  const { user, conversation } = await openConversation(page, server);

  await page.getByRole('textbox', { name: 'Reply' }).fill(REPLY);
  await clickButton(page, 'Send reply');
  await expect(page.getByRole('article').last()).toContainText(REPLY);
  await performAction(page, 'Close conversation');

  expect(await getConversation(user, conversation)).toMatchObject({
    status: 'closed',
    messages: [{ text: QUESTION }, { sender: 'unit', text: REPLY }],
  });
});

test('a reply waits until the clinician has seen a new message', async ({ page, server }) => {
  const { user, conversation } = await openConversation(page, server);
  await page.getByRole('textbox', { name: 'Reply' }).fill(REPLY);
  await sendConversationMessage(user, conversation, { text: 'I now have chest pain.' });

  await clickButton(page, 'Send reply');
  await expect(page.getByText('A new message has arrived')).toBeVisible();
  await expect(page.getByText('I now have chest pain.')).toBeVisible();
  await clickButton(page, 'Send reply');

  await expect(page.getByRole('article').last()).toContainText(REPLY);
});

test('a reply that is sent again after a lost response is stored once', async ({
  page,
  server,
}) => {
  const { user, conversation } = await openConversation(page, server);
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('textbox', { name: 'Reply' }).fill(REPLY);
  await clickButton(page, 'Send reply');
  await expect(page.getByText('The server did not answer')).toBeVisible();

  await clickButton(page, 'Send reply');

  await expect(page.getByText('The reply was sent.')).toBeVisible();
  expect((await getConversation(user, conversation)).messages).toHaveLength(2);
});

test('closing is refused when a message arrives behind the dialog', async ({ page, server }) => {
  const { user, conversation } = await openConversation(page, server);
  await clickButton(page, 'Close conversation');
  await sendConversationMessage(user, conversation);

  await clickButton(page.getByRole('dialog'), 'Close conversation');

  await expect(page.getByRole('dialog')).toContainText('A new message has arrived');
});
