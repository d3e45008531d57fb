import { routes } from '@portal/contract/route-table';
import { createIndicatorEntry, importHealthSamples } from '@portal/test-support/indicators';
import { createSignedInUser } from '@portal/test-support/users';
import Papa from 'papaparse';
import { beforeEach, expect, test } from 'vitest';
import { fetchExport } from '../../support/record-export.ts';
import { getTestServer } from '../../support/test-server.ts';

const server = await getTestServer();
const measuredAt = '2027-01-05T23:30:00+01:00';
let user;

beforeEach(async () => {
  user = await createSignedInUser(server);
});

async function exportCsvText(language = 'en') {
  return (await fetchExport(server, user, routes.exportIndicatorCsv, { language })).text();
}

async function exportCsvRows() {
  return Papa.parse(await exportCsvText(), { header: true, skipEmptyLines: true }).data;
}

test('writes an entry at the local time of its measurement', async () => {
  await createIndicatorEntry(server, user, {
    type: 'bloodPressure',
    systolic: 128,
    diastolic: 82,
    measuredAt,
  });

  expect(await exportCsvRows()).toEqual([
    {
      Indicator: 'Blood pressure',
      Date: '2027-01-05',
      Time: '23:30',
      Value: '128',
      Diastolic: '82',
      Unit: 'mmHg',
      Source: 'Entered in the app',
      Note: '',
      Timestamp: measuredAt,
      Meal: '',
      'Not counted': '',
    },
  ]);
});

test.each(['=1+1', '+90 555', '-2 kg', '@home', '=SUM(A1:A9)\nsecond line'])(
  'keeps the note %j as text in a spreadsheet',
  async (note) => {
    await createIndicatorEntry(server, user, { type: 'pulse', value: 72, note });

    expect(await exportCsvRows()).toMatchObject([{ Note: `'${note}` }]);
  },
);

test('starts no cell with a formula when the file is split at another delimiter', async () => {
  await createIndicatorEntry(server, user, {
    type: 'pulse',
    value: 72,
    note: 'a;=1+1\n=2+2\t=3+3',
  });

  const cells = (await exportCsvText()).split(/[;\t\n]/);

  expect(cells.filter((cell) => cell.startsWith('='))).toEqual([]);
});

test('keeps quotes, commas, line breaks and Turkish letters in a note', async () => {
  const note = 'Koşudan sonra, "ağır" - 5 km\nİkinci satır';
  await createIndicatorEntry(server, user, { type: 'pulse', value: 72, note });

  expect(await exportCsvRows()).toMatchObject([{ Note: note }]);
});

test('uses semicolons and decimal commas in Turkish', async () => {
  await createIndicatorEntry(server, user, { type: 'temperature', value: 36.6, measuredAt });

  expect(await exportCsvText('tr')).toContain('\r\nAteş;2027-01-05;23:30;36,6;;°C;');
});

test('starts with a UTF-8 byte order mark', async () => {
  const bytes = await (await fetchExport(server, user, routes.exportIndicatorCsv)).bytes();

  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('exports all 1,200 samples that have the same time', async () => {
  const samples = Array.from({ length: 1200 }, (_value, index) => ({
    externalId: String(index),
    type: 'weight',
    value: 50 + index / 10,
    measuredAt,
  }));
  await importHealthSamples(user, samples);

  expect(await exportCsvRows()).toHaveLength(1200);
});
