import { readFile } from 'node:fs/promises';
import { routes } from '@portal/contract/route-table';
import { createDoctor } from '@portal/test-support/directory';
import { listAppointments } from '@portal/test-support/hospital-appointments';
import { buildPatient, publishLabResources } from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { beforeEach, expect, test } from 'vitest';
import { getSamplePath } from '../support/samples-directory.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();
await createDoctor(server, { code: 'example' });
await createDoctor(server, { code: 'f202' });

let user, patientNumber;
beforeEach(async () => {
  user = await createSignedInUser(server);
  ({ patientNumber } = await createLinkedPatient(server, user));
});

/** Sends the unchanged file twice, beside the Patient that it refers to. */
async function importSample(name: string) {
  const text = await readFile(getSamplePath(`fhir/Appointment-${name}.json`), 'utf8');
  const resources = [buildPatient(patientNumber, 'example'), JSON.parse(text)];

  await publishLabResources(server, patientNumber, resources);
  return publishLabResources(server, patientNumber, resources);
}

test("example is one appointment in hospital time, without the staff's comment", async () => {
  await importSample('example');

  expect(await listAppointments(user, 'past')).toMatchObject([
    {
      code: 'example',
      doctor: { code: 'example' },
      startsAt: '2013-12-10T11:00:00+02:00',
      endsAt: '2013-12-10T13:00:00+02:00',
      instructions: '',
    },
  ]);
});

test("2docs is in its first doctor's schedule", async () => {
  await importSample('2docs');

  const { items } = await server.backOffice.callRoute(routes.listAppointmentsAsBackOffice, {
    query: { date: '2013-12-09' },
  });

  expect(items).toMatchObject([
    { code: '2docs', doctor: { code: 'example' }, patient: { patientNumber } },
  ]);
});

test('2docs is hidden from its patient, who does not attend', async () => {
  await importSample('2docs');

  expect(await listAppointments(user, 'past')).toEqual([]);
});

test('examplereq is a proposal, and is skipped', async () => {
  expect(await importSample('examplereq')).toMatchObject({
    appointments: { created: 0 },
    skipped: { Appointment: 1 },
  });
});
