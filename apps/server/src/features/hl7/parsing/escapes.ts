import type { Delimiters } from './delimiters.ts';

const DELIMITER_BY_SEQUENCE = new Map<string, keyof Delimiters>([
  ['F', 'field'],
  ['S', 'component'],
  ['R', 'repetition'],
  ['E', 'escape'],
  ['T', 'subcomponent'],
  ['P', 'truncation'],
]);

const DEFAULT_TRUNCATION_CHARACTER = '#';
const LINE_BREAK_COMMAND_PATTERN = /^\.(br|sp|ce)/;

/** Consecutive hexadecimal sequences are one match, because they can be the bytes of one character. */
function buildSequencePattern(escapeCharacter: string): RegExp {
  const escape = `\\${escapeCharacter}`;
  const hexadecimal = 'X(?:[0-9A-Fa-f]{2}){1,1000}';
  const command = String.raw`\.(?:br|sp|ce|sk|in|ti|fi|nf) ?[+-]?\d{0,3}`;

  return new RegExp(
    `${escape}([FSRETPHN]|${command}|${hexadecimal}(?:${escape}${escape}${hexadecimal}){0,1000})${escape}`,
    'g',
  );
}

/** Drops highlighting and indentation. Keeps an unknown sequence, which is usually unescaped text. */
export function decodeEscapes(
  text: string,
  delimiters: Delimiters,
  decodeHexadecimal: (bytes: Buffer) => string,
): string {
  if (!text.includes(delimiters.escape)) return text;

  return text.replace(buildSequencePattern(delimiters.escape), (_match, sequence: string) => {
    const delimiterName = DELIMITER_BY_SEQUENCE.get(sequence);
    if (delimiterName) return delimiters[delimiterName] || DEFAULT_TRUNCATION_CHARACTER;

    if (sequence.startsWith('X'))
      return decodeHexadecimal(Buffer.from(sequence.replace(/[^0-9A-F]/gi, ''), 'hex'));
    if (LINE_BREAK_COMMAND_PATTERN.test(sequence)) return '\n';

    return sequence.startsWith('.sk') ? ' ' : '';
  });
}

/** Makes `text` one component on one line. */
export function encodeEscapes(text: string, delimiters: Delimiters): string {
  const sequenceByCharacter = new Map(
    [...DELIMITER_BY_SEQUENCE].map(([sequence, name]) => [
      delimiters[name],
      delimiters.escape + sequence + delimiters.escape,
    ]),
  );

  return text
    .replace(/\p{Cc}+/gu, ' ')
    .replace(/\W|_/g, (character) => sequenceByCharacter.get(character) ?? character);
}
