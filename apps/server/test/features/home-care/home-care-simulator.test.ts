import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import {
  createHomeCareRequest,
  createPaidHomeCareRequest,
  getHomeCareRequest,
} from '@portal/test-support/home-care';
import { createPng } from '@portal/test-support/png';
import { createSignedInUser } from '@portal/test-support/users';
import { expect, onTestFinished, test } from 'vitest';
import { startHomeCareSimulator } from '../../../dev/simulators/home-care-simulator.ts';
import { createStaffMember } from '../../support/staff-members.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const user = await createSignedInUser(server);

async function startSimulatorAfterOneMinute() {
  await server.clock.advanceTime({ minutes: 1 });
  onTestFinished(startHomeCareSimulator(server).stop);
}

test("quotes a doctor's form", async () => {
  const { id: formDocumentId } = await uploadDocument(server, user, { content: createPng() });
  const request = await createHomeCareRequest(server, user, { type: 'formUpload', formDocumentId });

  await startSimulatorAfterOneMinute();

  await expect
    .poll(() => getHomeCareRequest(user, request))
    .toMatchObject({ status: 'awaitingPayment' });
});

test('confirms a submitted request', async () => {
  const request = await createPaidHomeCareRequest(server, user);

  await startSimulatorAfterOneMinute();

  await expect.poll(() => getHomeCareRequest(user, request)).toMatchObject({ status: 'confirmed' });
});

test('changes nothing while someone is signed in to the console', async () => {
  const request = await createPaidHomeCareRequest(server, user);
  const staff = await createStaffMember(server, ['reception']);
  onTestFinished(() => staff.api.callRoute(routes.deleteStaffSession, {}));
  await server.clock.advanceTime({ minutes: 1 });

  // stop resolves after the first step.
  await startHomeCareSimulator(server).stop();

  expect(await getHomeCareRequest(user, request)).toMatchObject({ status: 'submitted' });
});
