/** Keeps a typed name on one line, so that it cannot add paragraphs to an email. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}
