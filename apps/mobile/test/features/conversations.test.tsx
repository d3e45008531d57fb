import { routes } from '@portal/contract/route-table';
import { createLinkedUser } from '@portal/test-support/access-log';
import { createClinicalItem } from '@portal/test-support/clinical-lists';
import {
  closeConversation,
  createAcceptingUnit,
  getConversation,
  getStaffConversation,
  listConversations,
  replyToConversation,
  startConversation,
} from '@portal/test-support/conversations';
import { uploadDocument } from '@portal/test-support/documents';
import { listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { screen, waitFor } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  pressControl,
  setConnected,
  waitForLiveConnection,
} from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user, unit;

beforeEach(async () => {
  user = await createLinkedUser(server);
  unit = await createAcceptingUnit(server, user, { replyDays: 3 });
});

async function openMessageForm() {
  const conversation = await startConversation(user, unit.subject);
  const device = await renderPortal({ user, initialUrl: `/conversations/${conversation.id}` });
  await pressButton('Write a message');
  await enterText('Your message', 'It hurts at night.');

  return { conversation, device };
}

async function readSentConversation() {
  await screen.findByText('Your message has been sent');
  const [conversation] = await listConversations(user);

  return getStaffConversation(server, conversation);
}

test('shows the emergency call and the reply time before sending', async () => {
  await renderPortal({ user, initialUrl: `/visits/${unit.subject.subjectId}` });

  await pressButton('Ask about this visit');

  expect(await screen.findByText('Not for emergencies')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call 112' })).toBeVisible();
  expect(
    await screen.findByText(`${unit.name} usually replies within 3 working days.`),
  ).toBeVisible();
});

test('sends a question about a result to the chosen unit, with a document', async () => {
  const otherUnit = await createAcceptingUnit(server, user);
  await uploadDocument(server, user, { title: 'Diet diary' });
  await publishLabReport(server, user.patientNumber);
  const [report] = await listLabReports(user);
  await renderPortal({ user, initialUrl: `/lab-results/${report.id}` });

  await pressButton('Ask about this result');
  await pressControl('radio', new RegExp(otherUnit.name));
  await enterText('Your message', 'Is this too high?');
  await pressButton('Attach a document');
  await pressControl('switch', 'Diet diary');
  await pressButton('Send');

  expect(await readSentConversation()).toMatchObject({
    unit: { code: otherUnit.code },
    subject: { id: report.id },
    messages: [{ text: 'Is this too high?', attachments: [{ title: 'Diet diary' }] }],
  });
});

test('requests a renewal without typing', async () => {
  const medication = await createClinicalItem(user, 'medication', { name: 'Ramipril 5 mg' });
  await renderPortal({ user, initialUrl: `/clinical-items/${medication.id}` });

  await pressButton('Request a renewal');
  await pressButton('Send');

  expect(await readSentConversation()).toMatchObject({
    subjectKind: 'medication',
    messages: [{ text: 'Please renew the prescription for Ramipril 5 mg.' }],
  });
});

test('removes the Health tile when no unit takes questions any longer', async () => {
  const device = await renderPortal({ user, initialUrl: '/health' });
  await screen.findByText('Questions and renewals');
  await waitForLiveConnection(device);

  await server.backOffice.callRoute(routes.retractVisits, {
    body: { items: [{ code: unit.visit.code }] },
  });

  await waitFor(() => expect(screen.queryByText('Questions and renewals')).toBeNull());
});

test('opens a new reply from the agenda', async () => {
  const conversation = await startConversation(user, unit.subject);
  await waitForLiveConnection(await renderPortal({ user }));
  await replyToConversation(server, conversation, { text: 'Yes, start slowly.' });

  await pressButton(new RegExp(`Update from ${unit.name}`));

  expect(await screen.findByText('Yes, start slowly.')).toBeVisible();
});

test('offers no message in a closed conversation', async () => {
  await closeConversation(server, await startConversation(user, unit.subject));
  await renderPortal({ user, initialUrl: '/conversations' });

  await pressButton(/Question about a visit/);

  await screen.findByText('This conversation is closed');
  expect(screen.queryByRole('button', { name: 'Write a message' })).toBeNull();
});

test('states the limit of open conversations before anything is typed', async () => {
  await Promise.all([1, 2, 3].map(() => startConversation(user, unit.subject)));
  await renderPortal({ user, initialUrl: `/visits/${unit.subject.subjectId}` });

  await pressButton('Ask about this visit');

  await screen.findByText(/^Three conversations are already open/);
  expect(screen.queryByLabelText('Your message')).toBeNull();
});

test('keeps a message that failed offline in the form, and does not queue it', async () => {
  const { conversation, device } = await openMessageForm();
  await setConnected(device, false);

  await pressButton('Send');
  await screen.findByText("You're offline. Check your connection and try again.");
  await setConnected(device, true);
  await waitForLiveConnection(device);

  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('It hurts at night.');
  expect((await getConversation(user, conversation)).messages).toHaveLength(1);
});

test('stores a message once when two responses are lost', async () => {
  const { conversation, device } = await openMessageForm();
  const fault = { method: 'POST', pathPattern: /messages$/, stage: 'responseLost' };
  device.network.injectFault({ ...fault });
  device.network.injectFault({ ...fault });

  await pressButton('Send');

  await screen.findByText('It hurts at night.');
  expect((await getConversation(user, conversation)).messages).toHaveLength(2);
});

test('keeps the text when staff close the conversation meanwhile', async () => {
  const { conversation } = await openMessageForm();
  await closeConversation(server, conversation);

  await pressButton('Send');

  await screen.findByText(/so your message was not sent/);
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('It hurts at night.');
});
