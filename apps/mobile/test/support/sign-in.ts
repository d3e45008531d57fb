import { receiveCode } from '@portal/test-support/users';
import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from './interactions';
import { server } from './server';

/** Submits the contact form and returns the code that `email` receives. */
export async function requestCode(email: string) {
  const { verificationCode } = await receiveCode(server, email, async () => {
    await pressButton('Email me a code');
    await screen.findByText('Check your email');
  });
  return verificationCode;
}

export async function submitCode(verificationCode: string) {
  await enterText('6-digit code', verificationCode);
  await pressButton('Sign in');
}

export async function signIn({ phone, email }) {
  await enterText('Phone number', phone);
  await submitCode(await requestCode(email));
}

export async function registerAccount({ phone, email }) {
  await pressButton('Create an account');
  await enterText('Email address', email);
  await signIn({ phone, email });
}
