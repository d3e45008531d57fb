export interface Delimiters {
  field: string;
  component: string;
  repetition: string;
  escape: string;
  subcomponent: string;
  /** Empty unless MSH-2 has the fifth character of version 2.7. */
  truncation: string;
}

export const STANDARD_DELIMITERS: Delimiters = {
  field: '|',
  component: '^',
  repetition: '~',
  escape: '\\',
  subcomponent: '&',
  truncation: '',
};

// Any ASCII punctuation, except the characters of numbers and times.
const DELIMITERS_PATTERN = /^[!-*,/:-@[-`{-~]{5,6}$/;

/** Reads fields 1 and 2 of an MSH, BHS or FHS segment. Returns undefined when they are invalid. */
export function findDelimiters(headerText: string): Delimiters | undefined {
  const field = headerText.charAt(3);
  const text = headerText.slice(3, headerText.indexOf(field, 4));
  if (!DELIMITERS_PATTERN.test(text) || new Set(text).size < text.length) return undefined;

  return {
    field,
    component: text.charAt(1),
    repetition: text.charAt(2),
    escape: text.charAt(3),
    subcomponent: text.charAt(4),
    truncation: text.charAt(5),
  };
}

/** Returns the value of MSH-2. */
export function formatEncodingCharacters(delimiters: Delimiters): string {
  const { component, repetition, escape, subcomponent, truncation } = delimiters;
  return component + repetition + escape + subcomponent + truncation;
}
