import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import { listLabReports } from '@portal/test-support/lab-results';
import { beforeEach, expect, test } from 'vitest';
import { applyMessages, matchRefusal, postHl7, sendMessage } from '../../support/hl7-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildNote, createPatientUser } from './hl7-fixtures.ts';

const TURKISH_TEXT = 'Açlık şekeri İĞ';
const TURKISH_TEXT_IN_8859_9 = 'A\xE7l\xFDk \xFEekeri \xDD\xD0';

const server = await getTestServer();
let patient;

beforeEach(async () => {
  patient = await createPatientUser(server);
});

function buildResult(note: string, header = {}) {
  return buildMessage(
    'ORU^R01',
    [buildPid(patient), buildObr(), buildObx(), buildNote(note)],
    header,
  );
}

async function getNote() {
  const [report] = await listLabReports(patient);
  return report.values[0].note;
}

test.each([
  ['line feeds', (message) => message.replaceAll('\r', '\n')],
  ['CRLF and blank lines', (message) => message.replaceAll('\r', '\r\n\r\n')],
  ['line feeds and a final CRLF', (message) => `${message.replaceAll('\r', '\n')}\r\n`],
  ['a byte order mark', (message) => `\uFEFF${message}`],
  ['UTF-16', (message) => Buffer.from(`\uFEFF${message}`, 'utf16le')],
  ['an MLLP frame', (message) => `\v${message}\x1C\r`],
])('reads a message with %s', async (_name, encodeMessage) => {
  await applyMessages(server, [encodeMessage(buildResult(TURKISH_TEXT))]);

  expect(await getNote()).toBe(TURKISH_TEXT);
});

test('reads and answers with the delimiters that the message declares', async () => {
  const message = buildResult('a!F!b', { 10: 'ID-1' })
    .replaceAll('|', '#')
    .replaceAll('^', '$')
    .replace('\\', '!');

  const { text } = await postHl7(server, message);

  expect(text).toContain('MSA#AA#ID-1#');
  expect(await getNote()).toBe('a#b');
});

test.each([
  ['a\\F\\b\\S\\c\\T\\d\\R\\e\\E\\f', 'a|b^c&d~e\\f'],
  ['\\E\\F\\E\\', '\\F\\'],
  ['one\\.br\\two\\.sp 2\\\\.in+4\\three', 'one\ntwo\nthree'],
  ['\\H\\High\\N\\ value', 'High value'],
  ['one~two', 'one\ntwo'],
  ['one\ntwo', 'one\ntwo'],
  ['\\XC59F\\ \\XC4\\\\X9F\\', 'ş ğ'],
  ['10^9/L in A&E', '10^9/L in A&E'],
  ['C:\\results\\today', 'C:\\results\\today'],
])('reads the text %j', async (sentText, expectedText) => {
  await applyMessages(server, [buildResult(sentText)]);

  expect(await getNote()).toBe(expectedText);
});

test('reads the truncation character of version 2.7', async () => {
  await applyMessages(server, [buildResult('Tube \\P\\2', { 2: '^~\\&#', 12: '2.7' })]);

  expect(await getNote()).toBe('Tube #2');
});

test('refuses an unescaped line break where line feeds end the segments', async () => {
  const message = buildResult('Do not\nstop the medicine').replaceAll('\r', '\n');

  expect(await sendMessage(server, message)).toMatchObject(
    matchRefusal('NTE: The next line is not a segment'),
  );
});

test.each([
  ['MSH-18', TURKISH_TEXT_IN_8859_9, '8859/9', ''],
  ['the charset parameter', TURKISH_TEXT_IN_8859_9, '', '; charset=windows-1254'],
  [
    "MSH-18 before an HTTP client's default",
    TURKISH_TEXT_IN_8859_9,
    '8859/9',
    '; charset=ISO-8859-1',
  ],
  ['MSH-18 in hexadecimal escapes', 'A\\XE7\\l\\XFD\\k \\XFE\\ekeri \\XDDD0\\', '8859/9', ''],
])('decodes by %s', async (_name, byteString, characterSet, parameter) => {
  const body = Buffer.from(buildResult(byteString, { 18: characterSet }), 'latin1');

  await applyMessages(server, [body], { contentType: `x-application/hl7-v2+er7${parameter}` });

  expect(await getNote()).toBe(TURKISH_TEXT);
});

test('reads a message that was transcoded to UTF-8 with its MSH-18 unchanged', async () => {
  await applyMessages(server, [buildResult(TURKISH_TEXT, { 18: '8859/9' })]);

  expect(await getNote()).toBe(TURKISH_TEXT);
});

test.each([
  ['MSH-18', TURKISH_TEXT_IN_8859_9, ''],
  ['MSH-18', TURKISH_TEXT_IN_8859_9, 'ASCII'],
  ['MSH-18', TURKISH_TEXT_IN_8859_9, 'ISO-2022-KR'],
  ['MSH-18', 'a\0b', ''],
  ['NTE-3', '\\XFE\\', ''],
  ['NTE-3', '\\X00\\', ''],
])('names %s for the undecodable text %j in "%s"', async (field, byteString, characterSet) => {
  const body = Buffer.from(buildResult(byteString, { 18: characterSet }), 'latin1');

  expect(await sendMessage(server, body)).toMatchObject(matchRefusal(field));
});
