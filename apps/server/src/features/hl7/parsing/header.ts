import { decodeBytes, findLegacyEncoding } from './character-sets.ts';
import { findDelimiters, STANDARD_DELIMITERS, type Delimiters } from './delimiters.ts';

const MAX_HEADER_LENGTH = 4000;
const CHARACTER_SET_FIELD_NUMBER = 18;

/** An MSH, BHS or FHS segment, as far as a response needs it. */
export interface Header {
  delimiters: Delimiters;
  legacyEncoding: string | undefined;
  /** The segment's name, then each field at the index of its number, with its escapes. */
  fields: string[];
}

function splitFields(line: string, { field }: Delimiters): string[] {
  return line.split(field).toSpliced(1, 0, field);
}

/** Reads the first segment of `byteString`. It never fails, because an invalid message needs an ACK. */
export function readHeader(byteString: string, requestCharset: string): Header {
  const [line = ''] = byteString.slice(0, MAX_HEADER_LENGTH).split(/[\r\n]/, 1);
  const delimiters = findDelimiters(line) ?? STANDARD_DELIMITERS;

  const characterSets = splitFields(line, delimiters)[CHARACTER_SET_FIELD_NUMBER] ?? '';
  const legacyEncoding = findLegacyEncoding([
    ...characterSets.split(delimiters.repetition),
    requestCharset,
  ]);

  const text = decodeBytes(Buffer.from(line, 'latin1'), legacyEncoding) ?? line;
  return { delimiters, legacyEncoding, fields: splitFields(text, delimiters) };
}

/** Returns the component with its escapes. `componentNumber` counts from 1. */
export function getHeaderComponent(
  { delimiters, fields }: Header,
  fieldNumber: number,
  componentNumber: number,
): string {
  return fields[fieldNumber]?.split(delimiters.component)[componentNumber - 1] ?? '';
}
