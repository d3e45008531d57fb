import * as fc from 'fast-check';
import { buildSheet, buildWorkbook, createTypedCell } from '../support/xlsx-files.ts';
import { corruptSomeBodies } from './arbitrary-bytes.ts';
import { boundaryValue, buildArbitraryInput, formatValue, mixInFaults } from './arbitrary-input.ts';

// Each reaches a branch of a cell parser that a JSON value does not.
const SPREADSHEET_CELLS = [
  '31.02.2027',
  '03/04/2027',
  '00/00/0000',
  '99 Ocak 9999',
  '1 Foo 2027',
  '01.01.1900 00:00',
  '13:00 PM',
  '99.99',
  '1.250',
  '1.250,505',
  '9'.repeat(400),
  '−0,0',
  '1,2E+11',
  'EVET',
  ';|,',
  '#N/A',
];

const faultyCell = fc.oneof(fc.constantFrom(...SPREADSHEET_CELLS), boundaryValue.map(formatValue));

function quoteCell(text: string) {
  return `"${text.replaceAll('"', '""')}"`;
}

const dialect = fc.record({
  prefix: fc.constantFrom('', '\uFEFF', 'Title; January\n\n'),
  delimiter: mixInFaults(fc.constantFrom(',', ';', '\t', '|'), fc.constantFrom(' ', '\0', '",')),
  lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
  isQuoted: fc.boolean(),
  encoding: mixInFaults(fc.constant('utf8'), fc.constantFrom('latin1', 'utf16le')),
});

function encodeTable(rows: string[][], { prefix, delimiter, lineEnding, isQuoted, encoding }) {
  const lines = rows.map((cells) => (isQuoted ? cells.map(quoteCell) : cells).join(delimiter));
  return Buffer.from(prefix + lines.join(lineEnding), encoding);
}

/** Replaces, inserts, repeats or removes one cell in some of the generated rows. */
function changeSomeRows(row: fc.Arbitrary<string[]>) {
  return row.chain((cells) => {
    const cellIndex = fc.nat(cells.length - 1);
    const indexedCell = fc.tuple(cellIndex, faultyCell);

    return mixInFaults(
      fc.constant(cells),
      indexedCell.map(([index, cell]) => cells.with(index, cell)),
      indexedCell.map(([index, cell]) => cells.toSpliced(index, 0, cell)),
      cellIndex.map((index) => [...cells, cells[index]]),
      cellIndex.map((index) => cells.toSpliced(index, 1)),
    );
  });
}

function formatCell(value: unknown) {
  return Array.isArray(value) ? value.map(formatValue).join('|') : formatValue(value);
}

/** Generates a header and rows that mostly satisfy `itemSchema`. */
function buildArbitraryTable(itemSchema, listKnownValues) {
  const fields = Object.keys(itemSchema.shape);
  const row = buildArbitraryInput(itemSchema, listKnownValues).map((item) =>
    fields.map((field) => formatCell(item[field])),
  );

  return fc
    .record({
      header: changeSomeRows(fc.constant(fields)),
      rows: fc.array(changeSomeRows(row), { minLength: 1, maxLength: 2 }),
    })
    .map(({ header, rows }) => [header, ...rows]);
}

export function buildArbitraryCsv(itemSchema, listKnownValues) {
  const file = fc.tuple(buildArbitraryTable(itemSchema, listKnownValues), dialect);

  return corruptSomeBodies(file.map(([rows, dialect]) => encodeTable(rows, dialect)));
}

export function buildArbitraryWorkbook(itemSchema, listKnownValues) {
  const sheet = buildArbitraryTable(itemSchema, listKnownValues).map((rows) =>
    Buffer.from(buildSheet(rows.map((cells) => cells.map(createTypedCell)))),
  );

  return corruptSomeBodies(corruptSomeBodies(sheet).map((xml) => buildWorkbook([xml.toString()])));
}
