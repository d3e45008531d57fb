import { expect } from '@playwright/test';
import { routes } from '@portal/contract/route-table';
import { createSlot } from '@portal/test-support/appointments';
import { createDoctor } from '@portal/test-support/directory';
import { uploadDocument } from '@portal/test-support/documents';
import { createSignedInUser } from '@portal/test-support/users';
import { SAMPLE_CLINICIAN_EMAIL } from '../apps/server/dev/identity-provider/sample-staff.ts';
import { clickButton, expectNoAxeViolations, signIn, test } from './support/console-fixtures.ts';

const REASON = 'Headache for <b>three</b> days';

test('a clinician reads the reason, and joins the call with the shared items', async ({
  page,
  context,
  server,
}) => {
  const user = await createSignedInUser(server, { name: 'Veli Video' });
  const doctor = await createDoctor(server, { email: SAMPLE_CLINICIAN_EMAIL });
  const slot = await createSlot(server, user, { doctor, kind: 'video', startsInMinutes: 5 });
  const params = { profileId: user.profileId, appointmentId: crypto.randomUUID() };
  await user.api.callRoute(routes.bookSlot, {
    params,
    body: { id: params.appointmentId, slotId: slot.id, reason: REASON },
  });
  const document = await uploadDocument(server, user, { title: 'Head scan' });
  await user.api.callRoute(routes.saveSharingSelection, {
    params,
    body: { indicatorTypes: [], documentIds: [document.id] },
  });

  // The call page enables Join by the browser's clock.
  await context.clock.setFixedTime(server.clock.now());

  await signIn(page, 'clinician');
  await expect(page.getByRole('row', { name: REASON })).toContainText('Documents: 1');
  await expectNoAxeViolations(page);
  const [callPage] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('row', { name: REASON }).getByRole('link', { name: 'Join' }).click(),
  ]);
  await clickButton(callPage, 'Join call');

  await expect(callPage.getByText('Waiting for the patient')).toBeVisible();
  await expect(callPage.getByText('Head scan')).toBeVisible();
});
