import { buildObx, buildSegment } from '@portal/test-support/hl7';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';

/** Returns a signed-in user that also has the fields of its linked patient. */
export async function createPatientUser(server) {
  const user = await createSignedInUser(server, { birthDate: '1955-03-02' });
  return { ...(await createLinkedPatient(server, user)), ...user };
}

/** Returns an HL7 time on the day before the test clock's, such as `buildTime('0930')`. */
export function buildTime(clockTime: string) {
  return `20270110${clockTime}+0300`;
}

export function buildNote(text: string, fields = {}) {
  return buildSegment('NTE', { 3: text, ...fields });
}

export function buildFileObx(content: Buffer | string, fields = {}) {
  const data = typeof content === 'string' ? content : content.toString('base64');
  return buildObx({
    2: 'ED',
    3: 'PDF^Report',
    5: `^application^pdf^Base64^${data}`,
    6: '',
    ...fields,
  });
}

export function buildTextObx(text: string, fields = {}) {
  return buildObx({ 2: 'TX', 3: 'TXT^Findings', 5: text, 6: '', ...fields });
}

/** Returns every order of `items`. */
export function listPermutations(items) {
  if (items.length <= 1) return [items];

  return items.flatMap((item, index) =>
    listPermutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}
