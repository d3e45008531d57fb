import { DAY_MS } from '@portal/contract/durations';
import { routes } from '@portal/contract/route-table';
import { getHospitalDateTime } from '@portal/test-support/hospital-time';
import { createIndicatorEntry, saveIndicatorTarget } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  pressButton,
  setConnected,
  waitForLiveConnection,
} from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

function createPressure(daysAgo, time, systolic, diastolic) {
  const measuredAt = `${getHospitalDateTime(Date.now() - daysAgo * DAY_MS).date}T${time}:00+03:00`;
  return createIndicatorEntry(server, user, {
    type: 'bloodPressure',
    systolic,
    diastolic,
    measuredAt,
  });
}

describe('a morning 140/90 and an evening 130/80, after 141/89 in the previous month', () => {
  let device;

  beforeEach(async () => {
    await createPressure(40, '08:00', 141, 89);
    await createPressure(1, '08:00', 140, 90);
    await createPressure(1, '20:00', 130, 80);
    device = await renderPortal({ user, initialUrl: '/indicators/bloodPressure' });
    await screen.findByText('Average of 2 readings');
  });

  test('shows the statistics as text', () => {
    expect(screen.getByText('135/85 mmHg')).toBeOnTheScreen();
    expect(screen.getByText('6/4 lower than the month before')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(/Morning140\/90Evening130\/80/);
  });

  test('returns from the readout of a touched point to the average', async () => {
    await fireEvent(screen.getByLabelText('Blood pressure chart'), 'responderGrant', {
      nativeEvent: { locationX: 60 },
    });

    await pressButton('Show the period’s average');

    expect(screen.getByText('Average of 2 readings')).toBeOnTheScreen();
  });

  test('has one reading in a typed target of at most 135/85', async () => {
    await pressButton(/^Target\s*Set/);

    await enterText('Upper limit: Systolic (mmHg)', '135');
    await enterText('Upper limit: Diastolic (mmHg)', '85');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^In target\s*1 of 2/ })).toBeOnTheScreen();
  });

  test('keeps a typed target that cannot be saved offline', async () => {
    await pressButton(/^Target\s*Set/);
    await enterText('Upper limit: Systolic (mmHg)', '135');
    await setConnected(device, false);

    await pressButton('Save');
    await screen.findByRole('alert', { name: /connect/i });

    expect(screen.getByLabelText('Upper limit: Systolic (mmHg)')).toHaveDisplayValue('135');
  });

  test('removes a target that another phone has saved', async () => {
    await waitForLiveConnection(device);
    await saveIndicatorTarget(user, 'bloodPressure', { max: 135 });
    await pressButton(/^In target/);

    await pressButton('Remove target');

    expect(await screen.findByRole('button', { name: /^Target\s*Set/ })).toBeOnTheScreen();
  });
});

test("a screen reader gets the target band in the account's unit", async () => {
  await user.api.callRoute(routes.updateUnitPreferences, { body: { glucose: 'mmol/L' } });
  await createIndicatorEntry(server, user, { type: 'glucose', value: 108 });
  await saveIndicatorTarget(user, 'glucose', { min: 72, max: 126 });

  await renderPortal({ user, initialUrl: '/indicators/glucose' });

  expect(await screen.findByLabelText('Blood sugar target: 4 to 7 mmol/L.')).toBeOnTheScreen();
});

test('the axis of a height in feet and inches has both', async () => {
  await user.api.callRoute(routes.updateUnitPreferences, { body: { height: 'in' } });
  await createIndicatorEntry(server, user, { type: 'height', value: 180.3 });

  await renderPortal({ user, initialUrl: '/indicators/height' });
  await screen.findByText(/lowest 5 ft 11/);

  // SVG text has no role, and is a `content` prop of its native view.
  const axisLabels = screen
    .getByLabelText('Height chart')
    .queryAll(({ props }) => Boolean(props.content));
  expect(axisLabels.map(({ props }) => props.content)).toContain('5′ 10″');
});
