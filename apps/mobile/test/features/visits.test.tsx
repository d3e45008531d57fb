import { routes } from '@portal/contract/route-table';
import { bookSlot, createSlot } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { publishFacilityDocument } from '@portal/test-support/documents';
import { createLinkedPatient, publishPatient } from '@portal/test-support/patients';
import { createEmailAddress, createSignedInUser, receiveCode } from '@portal/test-support/users';
import { publishFollowUp, publishVisit } from '@portal/test-support/visits';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  enterText,
  pressButton,
  setConnected,
  waitForLiveConnection,
} from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';
import { readPersistedCache, waitUntilCached } from '../support/stored-values';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test('shows visits after "Connect hospital records"', async () => {
  const patient = await publishPatient(server, { ...user, email: createEmailAddress() });
  const visit = await publishVisit(server, patient);
  await renderPortal({ user, initialUrl: '/visits' });

  await pressButton('Connect hospital records');
  const { verificationCode } = await receiveCode(server, patient.email, async () => {
    await pressButton('Send the code');
    await screen.findByText('Check your email');
  });
  await enterText('6-digit code', verificationCode);
  await pressButton('Connect');
  await pressButton('Done');

  expect(await screen.findByText(visit.summary)).toBeOnTheScreen();
});

test('asks for a 10-digit records code after strangers have entered 21 incorrect ones', async () => {
  for (let index = 0; index < 7; index += 1) {
    const { api, profileId } = await createSignedInUser(server, {
      identityNumber: user.identityNumber,
    });
    const request = { params: { profileId }, body: { verificationCode: '000000' } };
    await Promise.allSettled(
      Array.from({ length: 3 }, () => api.callRoute(routes.confirmRecordsCode, request)),
    );
  }
  await renderPortal({ user, initialUrl: '/connect-records' });

  await pressButton('Send the code');

  expect(await screen.findByLabelText('10-digit code')).toBeOnTheScreen();
});

describe('with connected records', () => {
  let doctor;
  let patient;
  let visit;

  beforeEach(async () => {
    doctor = await createDoctor(server, { videoEnabled: false });
    patient = await createLinkedPatient(server, user);
    visit = await publishVisit(server, patient, { doctorCode: doctor.code });
  });

  test('marks a planned follow-up past its due date as overdue', async () => {
    await publishFollowUp(server, visit, { dueDate: '2020-03-01' });

    await renderPortal({ user, initialUrl: '/visits' });

    await screen.findByText('Due 1 March 2020');
    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  test("Book on a follow-up books with the visit's doctor", async () => {
    const followUp = await publishFollowUp(server, visit);
    await createSlot(server, user, { doctor });
    await renderPortal({ user, initialUrl: '/visits' });

    await pressButton(`Book: ${followUp.description}`);
    await pressButton(/^Earliest available/);

    expect(await screen.findByText(`Dr. ${doctor.name}`)).toBeOnTheScreen();
  });

  test('a follow-up becomes Booked when an appointment is booked with its doctor', async () => {
    const followUp = await publishFollowUp(server, visit);
    const device = await renderPortal({ user, initialUrl: '/visits' });
    await screen.findByText(followUp.description);
    await waitForLiveConnection(device);

    await bookSlot(user, await createSlot(server, user, { doctor }));

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });

  test('a missed follow-up has no Book button', async () => {
    await publishFollowUp(server, visit, { status: 'missed' });
    await renderPortal({ user, initialUrl: '/visits' });

    await pressButton(new RegExp(visit.summary));

    await screen.findByText('Missed');
    expect(screen.queryByRole('button', { name: /^Book:/ })).toBeNull();
  });

  test("opens a visit's document", async () => {
    await publishFacilityDocument(server, patient, { visitCode: visit.code, note: 'Resting ECG' });
    await renderPortal({ user, initialUrl: '/visits' });

    await pressButton(new RegExp(visit.summary));
    await pressButton(/Resting ECG/);

    expect(await screen.findByText('From the hospital')).toBeOnTheScreen();
  });

  test("unlinking removes a closed screen's records from the persisted cache", async () => {
    const device = await renderPortal({ user, initialUrl: '/health' });
    await pressButton(/^Visits/);
    await waitUntilCached(device, visit.summary);
    await act(async () => router.back());

    await server.backOffice.callRoute(routes.unlinkPatient, {
      params: { profileId: user.profileId },
    });

    await waitFor(async () =>
      expect(await readPersistedCache(device)).not.toContain(visit.summary),
    );
  });

  test('a visit that is held back while the app is closed leaves the persisted cache', async () => {
    const device = await renderPortal({ user, initialUrl: '/visits' });
    await waitUntilCached(device, visit.summary);
    await screen.unmount();
    await publishVisit(server, patient, { ...visit, releaseAt: '2099-01-01T09:00' });

    await renderPortal({ device });

    await waitFor(async () =>
      expect(await readPersistedCache(device)).not.toContain(visit.summary),
    );
  });

  test('opens a listed visit offline', async () => {
    const device = await renderPortal({ user, initialUrl: '/visits' });
    await screen.findByText(visit.summary);
    await setConnected(device, false);

    await pressButton(new RegExp(visit.summary));

    expect(await screen.findByRole('heading', { name: 'Diagnoses' })).toBeOnTheScreen();
  });
});
