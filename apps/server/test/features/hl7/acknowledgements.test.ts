import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import { listLabReports } from '@portal/test-support/lab-results';
import { beforeEach, describe, expect, test } from 'vitest';
import { matchRefusal, postHl7, sendMessage } from '../../support/hl7-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { createPatientUser } from './hl7-fixtures.ts';

const server = await getTestServer();
let patient;

beforeEach(async () => {
  patient = await createPatientUser(server);
});

function buildResult({ header = {}, order = {}, value = {} } = {}) {
  return buildMessage(
    'ORU^R01^ORU_R01',
    [buildPid(patient), buildObr(order), buildObx(value)],
    header,
  );
}

test('the ACK is addressed to the sender, with its control id, processing id and version', async () => {
  const { segments, headers } = await postHl7(
    server,
    buildResult({ header: { 10: 'ID-1', 11: 'P^T', 12: '2.4' } }),
  );

  expect(headers.get('content-type')).toBe('x-application/hl7-v2+er7; charset=utf-8');
  expect(segments.map((fields) => fields.join('|'))).toEqual([
    expect.stringMatching(
      /^MSH\|\^~\\&\|PORTAL\|GROUP\|HIS\|Test Hospital\|20270111060000\+0000\|\|ACK\^R01\^ACK\|\w{20}\|P\^T\|2\.4\|/,
    ),
    'MSA|AA|ID-1|Applied',
  ]);
});

test('two ACKs of one instant have different control ids', async () => {
  const { segments } = await postHl7(server, buildResult() + buildResult());

  const controlIds = segments.filter(([name]) => name === 'MSH').map((fields) => fields[9]);
  expect(new Set(controlIds).size).toBe(2);
});

test.each(['2.3', '2.3.1', '2.4^AUS', '2.8.2'])('accepts version %s', async (version) => {
  expect(await sendMessage(server, buildResult({ header: { 12: version } }))).toMatchObject({
    code: 'AA',
  });
});

test.each(['2.2', '2.9', ''])('rejects version "%s"', async (version) => {
  expect(await sendMessage(server, buildResult({ header: { 12: version } }))).toMatchObject({
    code: 'AR',
    message: expect.stringContaining('MSH-12'),
  });
});

test.each(['P', 'P^T', ''])('accepts processing id "%s"', async (processingId) => {
  expect(await sendMessage(server, buildResult({ header: { 11: processingId } }))).toMatchObject({
    code: 'AA',
  });
});

test.each(['T', 'D', 't', 'T^A'])('rejects processing id "%s"', async (processingId) => {
  expect(await sendMessage(server, buildResult({ header: { 11: processingId } }))).toMatchObject({
    code: 'AR',
    message: expect.stringContaining('MSH-11'),
  });
});

test.each(['ADT^A03', 'ORM^O01', 'ACK'])(
  'accepts the unused event %s without reading it',
  async (type) => {
    expect(await sendMessage(server, buildMessage(type, ['not a segment']))).toMatchObject({
      code: 'AA',
      message: 'No change: the portal does not use this event',
    });
  },
);

test.each([
  [
    '2.5',
    [
      'ERR',
      '',
      'OBX^2^14',
      '102^Data type error^HL70357',
      'E',
      '',
      '',
      '',
      expect.stringContaining('20270231'),
    ],
  ],
  ['2.3', ['ERR', 'OBX^2^14^102&Data type error&HL70357']],
])('ERR locates the field in the format of version %s', async (version, expectedFields) => {
  const values = [buildObx(), buildObx({ 3: 'K^Potassium', 14: '20270231' })];

  const { segments } = await postHl7(
    server,
    buildMessage('ORU^R01', [buildPid(patient), buildObr(), ...values], { 12: version }),
  );

  expect(segments.at(-1)).toEqual(expectedFields);
});

test('a delimiter in a quoted value is escaped in the ACK', async () => {
  const { message } = await sendMessage(server, buildResult({ value: { 14: 'a\\F\\b\\X0D\\c' } }));

  expect(message).toMatch(/found a\\F\\b c$/);
});

test.each([
  ['MSH-2', { 2: '^~&' }],
  ['MSH-7', { 7: '2027-01-11' }],
  ['MSH-9', { 9: 'ORU' }],
])('refuses an invalid %s', async (field, header) => {
  expect(await sendMessage(server, buildResult({ header }))).toMatchObject(matchRefusal(field));
});

test.each([
  ['an empty body', '', {}, 400],
  ['a body without MSH', 'PID|1||1001', {}, 400],
  ['another media type', '{}', { contentType: 'application/json' }, 415],
  ['an unknown parameter', buildMessage('ADT^A03', []), { query: 'dryrun=true' }, 400],
  [
    'an invalid releaseAt',
    buildMessage('ADT^A03', []),
    { query: 'releaseAt=1900-01-01T00:00' },
    400,
  ],
])('%s gets an HTTP error', async (_name, body, options, status) => {
  expect(await postHl7(server, body, options)).toMatchObject({ status, acknowledgements: [] });
});

describe('a dry run', () => {
  test('changes nothing', async () => {
    const { message } = await sendMessage(server, buildResult(), { query: 'dryRun=true' });

    expect(message).toBe('Dry run: would be applied');
    expect(await listLabReports(patient)).toEqual([]);
  });

  test('does not make the real message a repeat', async () => {
    const result = buildResult();
    await sendMessage(server, result, { query: 'dryRun=true' });

    expect(await sendMessage(server, result)).toMatchObject({ message: 'Applied' });
  });
});

describe('a batch', () => {
  function buildBatch(messages, messageCount = messages.length) {
    const headerFields = '|^~\\&|HIS|Test Hospital|PORTAL|GROUP|||||';
    return `FHS${headerFields}FILE-1\rBHS${headerFields}BATCH-1\r${messages.join('')}BTS|${messageCount}\rFTS|1\r`;
  }

  test('gets a batch of ACKs that refers to it', async () => {
    const { segments } = await postHl7(server, buildBatch([buildResult(), buildResult()]));

    const envelope = segments.filter(([name]) => !name.startsWith('MS'));
    expect(envelope.map((fields) => [fields[0], fields.at(-1)])).toEqual([
      ['FHS', 'FILE-1'],
      ['BHS', 'BATCH-1'],
      ['BTS', '2'],
      ['FTS', '1'],
    ]);
  });

  test('applies the messages around a refused one', async () => {
    const messages = ['F', 'WRONG', 'F'].map((status, index) =>
      buildResult({ order: { 3: `ORDER-${index}`, 25: status } }),
    );

    const { acknowledgements } = await postHl7(server, buildBatch(messages));

    expect(acknowledgements.map(({ code }) => code)).toEqual(['AA', 'AE', 'AA']);
    expect(await listLabReports(patient)).toHaveLength(2);
  });

  test('with a wrong message count is not applied', async () => {
    const { status, text } = await postHl7(server, buildBatch([buildResult()], 2));

    expect([status, text]).toEqual([400, expect.stringContaining('BTS-1=2')]);
    expect(await listLabReports(patient)).toEqual([]);
  });

  test('without messages is acknowledged', async () => {
    expect((await postHl7(server, buildBatch([]))).segments).toContainEqual(['BTS', '0']);
  });
});
