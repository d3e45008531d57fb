import { routes } from '@portal/contract/route-table';
import { createDoctor } from '@portal/test-support/directory';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { publishVisit } from '@portal/test-support/visits';
import { expect, test } from 'vitest';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

test('refuses a visit on 1900-01-01, when the UTC offset had seconds', async () => {
  const patient = await createLinkedPatient(server, await createSignedInUser(server));

  await expect(publishVisit(server, patient, { date: '1900-01-01' })).rejects.toThrow(
    'Expected a date from 1950-01-01 to 2100-01-01, found 1900-01-01',
  );
});

test('refuses a slot that would end in the year 2200', async () => {
  const { code: doctorCode } = await createDoctor(server);
  const slot = {
    doctorCode,
    date: '2199-12-31',
    startTime: '23:45',
    endTime: '00:15',
    kind: 'inPerson',
  };

  await expect(
    server.backOffice.callRoute(routes.importSlots, { body: { items: [slot] } }),
  ).rejects.toThrow('Expected a date from 1950-01-01 to 2100-01-01, found 2199-12-31');
});
