import { routes } from '@portal/contract/route-table';
import type { TestBackend } from './test-backend.ts';
import { createEmailAddress, receiveCode, type TestUser } from './users.ts';

/** Returns the body for `routes.confirmEmailChange`. */
export async function requestEmailCodes(
  server: TestBackend,
  user: Pick<TestUser, 'api' | 'email'>,
  email = createEmailAddress(),
) {
  const { result, verificationCode } = await receiveCode(server, user.email, () =>
    receiveCode(server, email, () =>
      user.api.callRoute(routes.requestEmailChange, { body: { email } }),
    ),
  );
  return { email, currentAddressCode: verificationCode, newAddressCode: result.verificationCode };
}

/** Returns the body for `routes.confirmPhoneChange`. */
export async function requestPhoneCode(
  server: TestBackend,
  user: Pick<TestUser, 'api' | 'email'>,
  phone: string,
) {
  const { verificationCode } = await receiveCode(server, user.email, () =>
    user.api.callRoute(routes.requestPhoneChange, { body: { phone } }),
  );
  return { phone, verificationCode };
}
