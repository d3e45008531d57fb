import { createRelative } from '@portal/test-support/family';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../support/fake-device';
import {
  enterText,
  pressButton,
  pressControl,
  waitForLiveConnection,
} from '../support/interactions';
import { renderPortal, restartPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeEach(async () => {
  user = await createSignedInUser(server);
});

test('booking starts with 1 tap, before Home has loaded', async () => {
  const device = createFakeDevice();
  device.network.delayGets(/home-summary$|agenda$/);
  await renderPortal({ user, device });

  await pressButton('Book');

  expect(await screen.findByRole('button', { name: /^In person/ })).toBeOnTheScreen();
});

describe('after 2 taps from Home', () => {
  beforeEach(async () => {
    await renderPortal({ user });
    await pressButton('Add entry');
    await pressButton('Blood pressure');
  });

  test('the blood pressure form is open', async () => {
    expect(await screen.findByLabelText(/^Systolic/)).toBeOnTheScreen();
  });

  test('saving returns to Home, which shows the reading and its age', async () => {
    await enterText(/^Systolic/, '128');
    await enterText(/^Diastolic/, '82');

    await pressButton('Save');

    await waitFor(() =>
      expect(
        screen.getByRole('button', { name: /128\/82 mmHg.*(Just now|1 minute ago)$/ }),
      ).toBeOnTheScreen(),
    );
  });
});

test('a sparkline has a text equivalent', async () => {
  await createIndicatorEntry(server, user, {
    type: 'weight',
    value: 74,
    measuredAt: '2026-03-01T08:00:00+03:00',
  });
  await createIndicatorEntry(server, user, {
    type: 'weight',
    value: 72.5,
    measuredAt: '2026-03-08T08:00:00+03:00',
  });

  await renderPortal({ user });

  expect(
    await screen.findByLabelText(/from 74 kg to 72.5 kg over the last 2 days/),
  ).toBeOnTheScreen();
});

test('chips show full names when two people share a first name', async () => {
  await createRelative(server, user, { name: 'Kemal Örnek' });
  await createRelative(server, user, { name: 'Kemal Yıldız' });

  await renderPortal({ user });

  expect(await screen.findByText('Kemal Yıldız')).toBeOnTheScreen();
});

describe('first steps', () => {
  test('omit the steps that are done', async () => {
    await createLinkedPatient(server, user);

    await renderPortal({ user });
    await screen.findByText('Add your family');

    expect(screen.queryByText('Connect your records')).toBeNull();
  });

  test('are not shown for a relative', async () => {
    const relative = await createRelative(server, user);
    await renderPortal({ user });
    await screen.findByText('First steps');

    await pressControl('radio', relative.name);
    await screen.findByText('No appointments yet');

    expect(screen.queryByText('First steps')).toBeNull();
  });

  test('stay hidden after a restart', async () => {
    const device = await renderPortal({ user });
    await pressButton('Hide: First steps');

    await restartPortal(device);
    await screen.findByText('No appointments yet');
    await waitForLiveConnection(device);

    expect(screen.queryByText('First steps')).toBeNull();
  });
});
