import { routes } from '@portal/contract/route-table';
import { createAppointment } from '@portal/test-support/appointments';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl, setConnected } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;

beforeEach(async () => {
  user = await createSignedInUser(server, { name: 'Işıl Örnek' });
});

test('opens from Health and shows the PDF in the chosen language', async () => {
  const device = await renderPortal({ user, initialUrl: '/health' });
  await pressButton(/Summary for the doctor/);

  await pressControl('radio', 'Türkçe');
  await pressButton('View summary');

  const { uri } = (await screen.findByTestId('pdf-view')).props;
  expect(device.files.get(uri).toString()).toContain('/Lang (tr)');
});

test("shares the file under the patient's name", async () => {
  const device = await renderPortal({ user, initialUrl: '/view-summary?period=month' });

  await pressButton('Share or print');

  await waitFor(() =>
    expect(device.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: expect.stringContaining('isil-ornek-health-summary.pdf'),
      mimeType: 'application/pdf',
    }),
  );
});

test('shows the PDF when the connection returns', async () => {
  const device = await renderPortal({ user, initialUrl: '/health-summary' });
  await screen.findByRole('button', { name: 'View summary' });
  await setConnected(device, false);
  await pressButton('View summary');
  await screen.findByRole('button', { name: 'Retry' });

  await setConnected(device, true);

  expect(await screen.findByRole('button', { name: 'Share or print' })).toBeOnTheScreen();
});

test('adds the summary to a video call with the chosen period', async () => {
  const appointment = await createAppointment(server, user, { kind: 'video' });
  const params = { profileId: user.profileId, appointmentId: appointment.id };
  await renderPortal({ user, initialUrl: '/health-summary' });

  await pressControl('radio', '1 year');
  await pressButton(new RegExp(appointment.doctor.name));
  await pressButton('Save');

  await waitFor(async () =>
    expect(await user.api.callRoute(routes.getSharingSelection, { params })).toMatchObject({
      summaryPeriod: 'year',
    }),
  );
});
