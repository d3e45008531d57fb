import { DAY_MS } from '@portal/contract/durations';
import { zipSync } from 'fflate';

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const RELATIONSHIPS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = `<styleSheet>
  <numFmts><numFmt numFmtId="164" formatCode="000000"/></numFmts>
  <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="20"/><xf numFmtId="164"/></cellXfs>
</styleSheet>`;

/** The attributes of a cell that has one of the number formats of `STYLES`. */
export const CELL_STYLES = { date: 's="1"', time: 's="2"', sixDigits: 's="3"' };

export function createDateCell(date: string, epoch = '1899-12-30') {
  const dayCount = (Date.parse(date) - Date.parse(epoch)) / DAY_MS;
  return { attributes: CELL_STYLES.date, xml: `<v>${dayCount}</v>` };
}

function createTimeCell(time: string) {
  const dayFraction = Date.parse(`1970-01-01T${time}Z`) / DAY_MS;
  return { attributes: CELL_STYLES.time, xml: `<v>${dayFraction}</v>` };
}

/** Gives `text` the type that a spreadsheet gives it when it is typed into a cell. */
export function createTypedCell(text: string) {
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return createDateCell(text);
  if (/^\d\d:\d\d$/.test(text)) return createTimeCell(text);
  if (/^\d+(\.\d+)?$/.test(text)) return Number(text);
  if (/^(true|false)$/.test(text)) {
    return { attributes: 't="b"', xml: `<v>${Number(text === 'true')}</v>` };
  }
  return text;
}

function buildCell(cell, address: string) {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${address}" ${cell.attributes}>${cell.xml}</c>`;

  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return text && `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

/** A cell is a string, a number or `{attributes, xml}`. A row has at most 26 cells. */
export function buildSheet(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, index) =>
      buildCell(cell, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** `sheets` has the XML of Sheet1, Sheet2 and so on. */
export function buildWorkbook(sheets: string[], { date1904 = 'false' } = {}) {
  const names = sheets.map((_sheet, index) => `Sheet${index + 1}`);
  const sheetElements = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="${name}"/>`,
  );
  const relationships = names.map(
    (name) =>
      `<Relationship Id="${name}" Type="${RELATIONSHIPS}/worksheet" Target="worksheets/${name}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIPS}"><workbookPr date1904="${date1904}"/><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ['xl/styles.xml', STYLES],
    ...names.map((name, index) => [`xl/worksheets/${name}.xml`, sheets[index]]),
  ];

  const files = Object.fromEntries(parts.map(([name, xml]) => [name, Buffer.from(xml)]));
  return Buffer.from(zipSync(files, { level: 1, mtime: '2027-01-01' }));
}
