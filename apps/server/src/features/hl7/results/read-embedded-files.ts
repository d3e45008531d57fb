import { hash } from 'node:crypto';
import { MAX_TEXT_LENGTH } from '../../../fhir/attachments.ts';
import { createHl7Error } from '../hl7-error.ts';
import { lookUpCode } from '../parsing/look-up-code.ts';
import type { Field, Segment } from '../parsing/segment.ts';
import type { ResultFile } from './report-state.ts';

type Encoding = 'base64' | 'hex' | 'utf8';

// The import detects the type of such a file from its content.
const BINARY_TYPE = 'application/octet-stream';

const ENCODING_BY_CODE: Record<string, Encoding> = { BASE64: 'base64', HEX: 'hex', A: 'utf8' };
const INVALID_CHARACTER_PATTERNS = { base64: /[^A-Za-z0-9+/=]/, hex: /[^0-9A-Fa-f]/ };

// The first bytes of a PDF, JPEG, PNG or RTF file, in Base64 and in hexadecimal.
const FILE_START_PATTERN = /^(JVBERi|\/9j\/|iVBORw|e1xydG|25504446|FFD8FF|89504E47|7B5C7274)/;

interface EncodedFile {
  firstField: Field;
  chunks: string[];
}

export function createResultFile(contentType: string, content: Buffer): ResultFile {
  return {
    contentType: content.length > MAX_TEXT_LENGTH ? BINARY_TYPE : contentType,
    contentHash: hash('sha256', content),
    data: content.toString('base64'),
  };
}

/** True for a file that the report shows as its text. */
export function isTextFile({ contentType }: ResultFile): boolean {
  return contentType.startsWith('text/');
}

function readDeclaredType(field: Field): string {
  return `${field.getCode(2)}/${field.getCode(3)}`;
}

function readContentType(field: Field): string {
  const type = readDeclaredType(field);

  if (type.includes('HTML')) return 'text/html';
  return /PLAIN|^TEXT\/(TXT)?$/.test(type) ? 'text/plain' : BINARY_TYPE;
}

function decodeChunks({ firstField, chunks }: EncodedFile): Buffer {
  const { location } = firstField;
  const encoding = lookUpCode(ENCODING_BY_CODE, firstField, 4) ?? 'base64';
  if (encoding === 'utf8') return Buffer.from(chunks.join('\n'));

  // A sender either splits the encoded text anywhere, or encodes and pads each chunk.
  const paddedTexts: string[] = [];
  let unpaddedText = '';
  for (const chunk of chunks) {
    const text = chunk.replace(/\s+/g, '');
    if (INVALID_CHARACTER_PATTERNS[encoding].test(text))
      throw createHl7Error('invalidValue', location, `The embedded file is not ${encoding} text`);

    unpaddedText += text;
    if (!text.endsWith('=')) continue;

    paddedTexts.push(unpaddedText);
    unpaddedText = '';
  }
  return Buffer.concat([...paddedTexts, unpaddedText].map((text) => Buffer.from(text, encoding)));
}

function decodeFile(file: EncodedFile): ResultFile {
  const content = decodeChunks(file);
  if (content.length > 0) return createResultFile(readContentType(file.firstField), content);

  throw createHl7Error(
    'missingField',
    file.firstField.location,
    'Expected the file in component 5',
  );
}

/** True when the ED value `field` is the next chunk of the file in `previousField`. */
export function isContinuation(field: Field, previousField: Field): boolean {
  const chunk = field.getComponent(5);
  const hasSameType = ['/', readDeclaredType(previousField)].includes(readDeclaredType(field));

  return hasSameType && chunk !== '' && !FILE_START_PATTERN.test(chunk);
}

/** Reads OBX segments of type ED. A long file can continue in the following segments. */
export function readEmbeddedFiles(obxSegments: Segment[]): ResultFile[] {
  const files: EncodedFile[] = [];

  for (const field of obxSegments.flatMap((obx) => obx.listRepetitions(5))) {
    const file = files.at(-1);

    if (file && isContinuation(field, file.firstField)) file.chunks.push(field.getComponent(5));
    else files.push({ firstField: field, chunks: [field.getComponent(5)] });
  }
  return files.map(decodeFile);
}
