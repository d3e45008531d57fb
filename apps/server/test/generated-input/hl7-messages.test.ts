import { createDoctor } from '@portal/test-support/directory';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, test } from 'vitest';
import { postHl7 } from '../support/hl7-requests.ts';
import { hashStoredData } from '../support/stored-values.ts';
import { getTestServer } from '../support/test-server.ts';
import { buildArbitraryMessage } from './arbitrary-hl7-message.ts';
import { checkGeneratedInput } from './check-generated-input.ts';
import { expectReadablePatientViews } from './import-checks.ts';

const server = await getTestServer();

test('a generated HL7 message is applied, or changes nothing', async () => {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);
  const messages = buildArbitraryMessage(patientNumber, (await createDoctor(server)).code);
  await server.runDueJobs();
  let expectedHashes = await hashStoredData(server);

  const countByOutcome = await checkGeneratedInput(messages, 100, async (message) => {
    const { status, acknowledgements } = await postHl7(server, message);
    const [acknowledgement] = acknowledgements;
    const hashes = await hashStoredData(server);

    expect(status).toBeLessThan(500);
    if (!acknowledgement?.message.startsWith('Applied')) expect(hashes).toEqual(expectedHashes);

    expectedHashes = hashes;
    return acknowledgement?.code ?? status;
  });

  expect(Object.keys(countByOutcome)).toEqual(expect.arrayContaining(['AA', 'AE']));
  await expectReadablePatientViews(server, user);
});
