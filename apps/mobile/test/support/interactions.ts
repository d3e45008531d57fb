import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AppStatus } from '../../src/ports/app-lifecycle';
import type { FakeDevice } from './fake-device';

/** Waits for an enabled control with this role and name, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function pressTab(name: string) {
  await fireEvent.press(await screen.findByLabelText(`${name} tab`));
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Chooses `value` (`YYYY-MM-DD` or `HH:MM`) in the `DateTimeField` that has `label`. */
export async function pickDateTime(label: string, value: string) {
  await pressButton(new RegExp(`^${label}: `));
  await enterText('Picker value', value);
}

export function setConnected(device: FakeDevice, isConnected: boolean) {
  return act(async () => device.network.setConnected(isConnected));
}

export function setAppStatus(device: FakeDevice, status: AppStatus) {
  return act(async () => device.appLifecycle.setStatus(status));
}

/** The app misses the live event of a change that is made earlier. */
export function waitForLiveConnection(device: FakeDevice) {
  return waitFor(() => expect(device.network.hasReadySocket).toBe(true));
}

/** Delivers `event` while every request fails, and waits until the app has handled the failures. */
export async function failRefetch(device: FakeDevice, event: object) {
  await waitForLiveConnection(device);
  device.network.interceptGets(/./, async () => {
    throw new TypeError('Network request failed');
  });

  await act(async () => device.network.receiveLiveMessage({ type: 'changed', ...event }));
  await screen.findByText("You're offline");
}
