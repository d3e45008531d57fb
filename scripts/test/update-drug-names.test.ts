import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

const SCRIPT_PATH = path.join(import.meta.dirname, '../update-drug-names.ts');
const ASPIRIN = { rxcui: '1191', name: 'aspirin', tty: 'IN' };
const IBUPROFEN = { rxcui: '5640', name: 'ibuprofen', tty: 'IN' };
const PREVIOUS_DRUGS = [{ rxcui: '6809', name: 'metformin', tty: 'IN' }];

function buildResponseBody(concepts) {
  return JSON.stringify({ minConceptGroup: { minConcept: concepts } });
}

/** Runs the script against a loopback listener, on a file that holds `PREVIOUS_DRUGS`. */
async function runUpdate({ status = 200, body }) {
  const listener = http.createServer((_request, response) => response.writeHead(status).end(body));
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'drug-names-'));
  onTestFinished(async () => {
    listener.close();
    await rm(outputDirectory, { recursive: true });
  });

  const outputPath = path.join(outputDirectory, 'drug-names.json');
  await writeFile(outputPath, JSON.stringify(PREVIOUS_DRUGS));

  const url = `http://127.0.0.1:${listener.address().port}`;
  const child = execFile(process.execPath, [SCRIPT_PATH, '--url', url, '--output', outputPath]);
  const [exitCode] = await once(child, 'close');

  return { exitCode, drugs: JSON.parse(await readFile(outputPath, 'utf8')) };
}

test('replaces the list with the downloaded names in alphabetical order', async () => {
  const result = await runUpdate({ body: buildResponseBody([IBUPROFEN, ASPIRIN]) });

  expect(result).toEqual({ exitCode: 0, drugs: [ASPIRIN, IBUPROFEN] });
});

test('skips a name that is too long for rxNames', async () => {
  const longDrug = { rxcui: '1', name: 'a'.repeat(301), tty: 'MIN' };

  const result = await runUpdate({ body: buildResponseBody([ASPIRIN, longDrug]) });

  expect(result.drugs).toEqual([ASPIRIN]);
});

test.each([
  ['an error status', { status: 503, body: buildResponseBody([ASPIRIN]) }],
  ['an HTML page', { body: '<html>Maintenance</html>' }],
  ['an empty list', { body: buildResponseBody([]) }],
  ['a record without a name', { body: buildResponseBody([ASPIRIN, { rxcui: '1', tty: 'IN' }]) }],
])('fails and keeps the list after %s', async (_description, response) => {
  expect(await runUpdate(response)).toEqual({ exitCode: 1, drugs: PREVIOUS_DRUGS });
});
