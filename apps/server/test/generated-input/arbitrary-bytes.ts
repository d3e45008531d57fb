import * as fc from 'fast-check';

const UNCHANGED_WEIGHT = 8;

const insertedBytes = fc.oneof(
  fc
    .constantFrom('\0', '"', '\r', '\n', '\r\n\r\n', ',', ';', '--')
    .map((text) => Buffer.from(text)),
  fc.uint8Array({ minLength: 1, maxLength: 4 }),
);

function buildCorruptions(bytes: Buffer) {
  const offset = fc.nat(bytes.length);

  return [
    offset.map((end) => bytes.subarray(0, end)),
    fc
      .tuple(offset, fc.nat(4), insertedBytes)
      .map(([start, removedCount, insertion]) =>
        Buffer.concat([bytes.subarray(0, start), insertion, bytes.subarray(start + removedCount)]),
      ),
  ];
}

/** Truncates some of the generated bodies, and replaces a few bytes in some others. */
export function corruptSomeBodies(body: fc.Arbitrary<Buffer>) {
  return body.chain((bytes) =>
    fc.oneof(
      { arbitrary: fc.constant(bytes), weight: UNCHANGED_WEIGHT },
      ...buildCorruptions(bytes),
    ),
  );
}
