import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl } from './interactions';
import { server } from './server';

/** Sets how the shared server's fake gateway treats one request, without affecting other tests. */
export async function setPaymentMode(request: { id: string }, mode: string) {
  const url = `${server.url}/dev/payment-mode/${mode}?requestId=${request.id}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`Setting mode=${mode} failed with status=${response.status}`);
}

export async function chooseLabTest({ name }: { name: string }) {
  await enterText('Search tests', name);
  await pressControl('checkbox', new RegExp(`^${name}`));
}

export async function chooseSchedule() {
  await pressControl('radio', 'Afternoon, 12:00–17:00');
  // The last date of the month, unlike tomorrow, stays valid when a test runs across midnight.
  const dates = await screen.findAllByRole('button', { name: /^\w+day,? \d/, disabled: false });
  await fireEvent.press(dates.at(-1));
}

/** Answers the address and schedule steps, and waits for the review. */
export async function enterVisitDetails() {
  await enterText('Address', 'Örnek Sokak 5');
  await pressButton('Continue');

  await chooseSchedule();
  await pressButton('Continue');

  await screen.findByText('Check your request');
}

/** Waits until the timeline shows `statusLabel` as reached, with its time. */
export function findTimelineEntry(statusLabel: string) {
  return screen.findByLabelText(new RegExp(`^${statusLabel}, .*\\d\\d:\\d\\d`));
}

/** Loses the responses to a POST and its repetition. The returned function lets the check finish. */
export function loseResponses({ network }, pathPattern: RegExp) {
  network.injectFault({ method: 'POST', pathPattern, stage: 'responseLost' });
  network.injectFault({ method: 'POST', pathPattern, stage: 'responseLost' });

  return network.delayGets(/home-care-requests\/[\da-f-]+$/);
}
