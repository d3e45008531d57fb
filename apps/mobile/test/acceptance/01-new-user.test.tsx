import { createContact } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton, pressControl, pressTab } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { registerAccount } from '../support/sign-in';

beforeEach(async () => {
  await renderPortal();
  await registerAccount(createContact());

  await enterText('Full name', 'Ada Test');
  await enterText('Day', '1');
  await enterText('Month', '3');
  await enterText('Year', '1960');
  await enterText('National ID number', '123 456 789 01');
  await pressControl('radio', 'Female');
  await pressButton('Continue');
});

test('a new user sees "No appointments yet" on Home', async () => {
  expect(await screen.findByText('No appointments yet')).toBeOnTheScreen();
});

test("a new user's Family list contains only Self", async () => {
  await pressTab('More');
  await pressButton(/^Family/);
  await screen.findByText('Self');

  expect(screen.queryByText(/^(Spouse|Child|Parent|Sibling|Other relative)$/)).toBeNull();
});
