import { HL7_MEDIA_TYPE } from '@portal/contract/hl7';
import { routes } from '@portal/contract/route-table';
import { expect } from 'vitest';
import { LOCAL_ENVIRONMENT } from '../../dev/local-environment.ts';

/** Returns the MSA segments of a response with the standard delimiters as `acknowledgements`. */
export async function postHl7(server, body, { query = '', contentType = HL7_MEDIA_TYPE } = {}) {
  const response = await fetch(`${server.url}${routes.receiveHl7Messages.path}?${query}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${LOCAL_ENVIRONMENT.BACK_OFFICE_API_KEY}`,
      'content-type': contentType,
    },
    body,
  });
  const text = await response.text();
  const segments = text
    .split('\r')
    .filter(Boolean)
    .map((segment) => segment.split('|'));
  const acknowledgements = segments
    .filter(([name]) => name === 'MSA')
    .map(([, code, controlId, message]) => ({ code, controlId, message }));

  return { status: response.status, headers: response.headers, text, segments, acknowledgements };
}

export async function sendMessage(server, message, options?) {
  const { acknowledgements, text } = await postHl7(server, message, options);
  expect(acknowledgements, text).toHaveLength(1);

  return acknowledgements[0];
}

/** Sends each message in a request of its own, and expects it to be accepted. */
export async function applyMessages(server, messages, options?) {
  for (const message of messages) {
    const { code, message: text } = await sendMessage(server, message, options);
    expect(code, text).toBe('AA');
  }
}

/** Matches an AE whose text starts with `text`, such as `PID-7`. */
export function matchRefusal(text: string) {
  return { code: 'AE', message: expect.stringMatching(`^${RegExp.escape(text)}`) };
}
