import { createTestClient, type TestBackend } from '@portal/test-support/test-backend';

const url = process.env.TEST_SERVER_URL;

/** The real server that all phone tests share. Each test creates its own account. */
export const server: TestBackend = {
  url,
  backOffice: createTestClient(url, process.env.TEST_BACK_OFFICE_API_KEY),
  clock: { now: () => new Date() },
  listMail: async (address) => {
    const response = await fetch(`${url}/test/mail?address=${encodeURIComponent(address)}`);
    return response.json();
  },
  registerUser: async (contact) => {
    const response = await fetch(`${url}/test/users`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(contact),
    });
    return response.json();
  },
};
