import { uploadFieldsSchema } from '@portal/contract/documents';
import { createPdf } from '@portal/test-support/pdf';
import { createPng } from '@portal/test-support/png';
import * as fc from 'fast-check';
import { corruptSomeBodies } from './arbitrary-bytes.ts';
import { boundaryValue, buildArbitraryInput, formatValue, mixInFaults } from './arbitrary-input.ts';

export const BOUNDARY = 'generated-boundary';

const FILE_SIGNATURES = [
  '',
  '%PDF-',
  '\xFF\xD8\xFF',
  '\x89PNG\r\n\x1A\n',
  '\xFF\xFF\xFF\xFFftypmif1',
  'PK\x03\x04',
  'II*\0',
  `\r\n--${BOUNDARY}`,
];

const EXTRA_HEADERS = [
  'Content-Type: application/json',
  'Content-Type: text/plain; charset=utf-16le',
  'Content-Type: text/plain; charset=unknown',
  'Content-Type: application/octet-stream',
  'Content-Type: multipart/mixed; boundary=inner',
  'Content-Type:',
  'Content-Transfer-Encoding: base64',
  'no colon',
];

const boundaryText = boundaryValue.map(formatValue);

const fileContent = fc.oneof(
  { arbitrary: fc.constantFrom(createPdf(), createPng()), weight: 2 },
  fc
    .tuple(fc.constantFrom(...FILE_SIGNATURES), fc.uint8Array())
    .map(([signature, bytes]) => Buffer.concat([Buffer.from(signature, 'latin1'), bytes])),
);

const fileNameParameter = fc.oneof(
  fc.constantFrom('filename="scan.pdf"', "filename*=utf-8''%E0%A4%A", "filename*=unknown''%00"),
  boundaryText.map((text) => `filename="${text}"`),
);

function encodePart(parameters: string, content: string | Buffer, extraHeaders: string[] = []) {
  const headers = [`Content-Disposition: form-data; ${parameters}`, ...extraHeaders].join('\r\n');
  const chunks = [`--${BOUNDARY}\r\n${headers}\r\n\r\n`, content, '\r\n'];

  return Buffer.concat(chunks.map((chunk) => Buffer.from(chunk)));
}

const fieldParts = buildArbitraryInput(uploadFieldsSchema).map((fields) =>
  Object.entries(fields).map(([name, value]) => encodePart(`name="${name}"`, formatValue(value))),
);

const filePart = fc
  .tuple(fileNameParameter, fileContent)
  .map(([parameter, content]) => encodePart(`name="file"; ${parameter}`, content));

const extraPart = fc
  .tuple(
    fc.oneof(fc.constantFrom('note', 'file', 'constructor'), boundaryText),
    boundaryText,
    fc.subarray(EXTRA_HEADERS, { maxLength: 1 }),
  )
  .map(([name, value, headers]) => encodePart(`name="${name}"`, value, headers));

const partsInAnyOrder = fc
  .tuple(
    mixInFaults(
      fieldParts,
      fieldParts.chain((parts) => fc.subarray(parts)),
    ),
    mixInFaults(fc.tuple(filePart), fc.array(filePart, { maxLength: 3 })),
    fc.oneof(
      { arbitrary: fc.constant([]), weight: 4 },
      fc.tuple(extraPart),
      fc.array(extraPart, { maxLength: 25 }),
    ),
  )
  .map((groups) => groups.flat())
  .chain((parts) => fc.shuffledSubarray(parts, { minLength: parts.length }));

/** The body of an upload, with missing, repeated, unknown or malformed parts in some cases. */
export const multipartBody = corruptSomeBodies(
  partsInAnyOrder.map((parts) => Buffer.concat([...parts, Buffer.from(`--${BOUNDARY}--\r\n`)])),
);
