import { isUtf8 } from 'node:buffer';
import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

// TextDecoder reads the label ASCII as windows-1252, which would turn ş into þ.
const NON_LEGACY_NAME_PATTERN = /ascii|utf|unicode/i;
// The result of normalizeEncoding for a label that TextDecoder refuses, such as ISO-2022-KR.
const UNSUPPORTED_ENCODING = 'replacement';

/** Returns the first of `names`, from MSH-18 or a `charset` parameter, that is a legacy encoding. */
export function findLegacyEncoding(names: string[]): string | undefined {
  return names
    .filter((name) => !NON_LEGACY_NAME_PATTERN.test(name))
    .flatMap((name) => normalizeEncoding(name.replace(/^8859\//, 'iso-8859-')) ?? [])
    .find((encoding) => encoding !== UNSUPPORTED_ENCODING);
}

/**
 * Valid UTF-8 is read as UTF-8, because an interface engine can transcode a message and leave MSH-18
 * unchanged. Returns undefined when `bytes` are not valid in `legacyEncoding` either.
 */
export function decodeBytes(bytes: Buffer, legacyEncoding: string | undefined): string | undefined {
  if (isUtf8(bytes)) return bytes.toString();
  if (!legacyEncoding) return undefined;

  const text = new TextDecoder(legacyEncoding).decode(bytes);
  return text.includes('\uFFFD') ? undefined : text;
}
