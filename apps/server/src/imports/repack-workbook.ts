import { ApiError } from '@portal/contract/errors';
import { zipSync } from 'fflate';
import yauzl from 'yauzl';

const MAX_UNCOMPRESSED_BYTES = 64 * 1024 * 1024;
const MAX_TEXT_BYTES = 1_000_000;

// Maps each byte to one character and back, so that editing the ASCII markup keeps all other bytes.
const BYTE_ENCODING = 'latin1';

const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c [^<>]*\bt=)"e"/g;
const STYLED_NUMBER_CELL_PATTERN = /(<c r="\w+" s="(\d+)"(?: t="n")?><v>)(\d+)(?=<\/v>)/g;
const ZERO_PADDED_FORMAT_PATTERN = /<numFmt numFmtId="(\d+)" formatCode="(0{2,20})"/g;

/** A formula whose result is the empty string has `t="str"`. */
const UNCALCULATED_CELL_PATTERN =
  /<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f[^<]*(?:<\/f>)?(?:<v ?\/>|<v><\/v>)?<\/c>/;

/** A cell with content beyond column ZZ or row 199,999. */
const DISTANT_CELL_PATTERN = /<c r="([A-Z]{3,}\d+|[A-Z]+(?:[2-9]\d{5}|\d{7,}))"[^<>/]*>/;

/** Returns the content of each XML part by its path. */
async function extractParts(bytes: Buffer): Promise<Map<string, Buffer>> {
  const zipFile = await yauzl.fromBufferPromise(bytes, { validateEntrySizes: true });
  const contentByPath = new Map<string, Buffer>();
  let uncompressedBytes = 0;

  for await (const entry of zipFile.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;

    uncompressedBytes += entry.uncompressedSize;
    if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) {
      throw new ApiError(
        'payload_too_large',
        `The uncompressed workbook exceeds ${MAX_UNCOMPRESSED_BYTES} bytes`,
      );
    }

    const stream = await zipFile.openReadStreamPromise(entry);
    contentByPath.set(entry.fileName, Buffer.concat((await stream.toArray()) as Buffer[]));
  }
  return contentByPath;
}

/** Returns a digit count by style index: 6 for the number format `000000`, and 0 without padding. */
function listPaddedLengths(stylesXml: string): number[] {
  const lengthByFormatId = new Map(
    stylesXml
      .matchAll(ZERO_PADDED_FORMAT_PATTERN)
      .map(([, formatId, zeros]) => [formatId, zeros?.length]),
  );
  const [, cellStylesXml = ''] = stylesXml.split('cellXfs');
  const [, ...cellStyles] = cellStylesXml.split('<xf');

  return cellStyles.map((style) => lengthByFormatId.get(/numFmtId="(\d+)"/.exec(style)?.[1]) ?? 0);
}

function addLeadingZeros(xml: string, paddedLengths: number[]): string {
  if (paddedLengths.every((length) => length === 0)) return xml;

  return xml.replace(
    STYLED_NUMBER_CELL_PATTERN,
    (_cell, startTags: string, styleIndex: string, digits: string) =>
      startTags + digits.padStart(paddedLengths[Number(styleIndex)] ?? 0, '0'),
  );
}

/** The parsing time of read-excel-file grows faster than the length of a text. */
function assertNoLongText(xml: string): void {
  for (let index = 0; index < xml.length - MAX_TEXT_BYTES; index += MAX_TEXT_BYTES) {
    if (!xml.slice(index, index + MAX_TEXT_BYTES).includes('<')) {
      throw new ApiError('payload_too_large', `A cell exceeds ${MAX_TEXT_BYTES} bytes`);
    }
  }
}

/** read-excel-file allocates the whole rectangle from A1 to the last cell. */
function assertNoDistantCell(xml: string): void {
  const [, cellAddress] = DISTANT_CELL_PATTERN.exec(xml) ?? [];
  if (cellAddress) {
    throw new ApiError(
      'payload_too_large',
      `Cell ${cellAddress} is beyond the row or column limit of an import; delete it or split the file`,
    );
  }
}

/**
 * read-excel-file returns an error cell or a formula without a result as an empty cell, which would
 * clear a stored value. It also drops the leading zeros that a number format shows, and reads
 * dates four years early with `date1904="true"`.
 */
function correctPart(xml: string, paddedLengths: number[]): string {
  const [, cellAddress] = UNCALCULATED_CELL_PATTERN.exec(xml) ?? [];
  if (cellAddress) {
    throw new ApiError(
      'invalid_import',
      `Cell ${cellAddress} has a formula without a saved result; open the workbook in a spreadsheet and save it`,
    );
  }

  return addLeadingZeros(xml, paddedLengths)
    .replace(ERROR_TYPE_PATTERN, '$1"str"')
    .replace(/(<(?:\w+:)?workbookPr [^<>]*date1904=)"true"/, '$1"1"');
}

/**
 * Returns an uncompressed copy of a workbook that read-excel-file reads correctly and in bounded
 * memory. Checking the original is not enough: yauzl reads the ZIP central directory, and
 * read-excel-file reads the local headers, which can describe other content.
 */
export async function repackWorkbook(bytes: Buffer): Promise<Buffer> {
  const contentByPath = await extractParts(bytes);
  const paddedLengths = listPaddedLengths(
    contentByPath.get('xl/styles.xml')?.toString(BYTE_ENCODING) ?? '',
  );

  for (const [path, content] of contentByPath) {
    const xml = content.toString(BYTE_ENCODING);
    assertNoLongText(xml);
    assertNoDistantCell(xml);

    const correctedXml = correctPart(xml, paddedLengths);
    if (correctedXml !== xml) contentByPath.set(path, Buffer.from(correctedXml, BYTE_ENCODING));
  }
  return Buffer.from(zipSync(Object.fromEntries(contentByPath), { level: 0 }).buffer);
}
