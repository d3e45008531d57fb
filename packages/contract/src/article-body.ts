export interface ArticleBlock {
  type: 'heading' | 'listItem' | 'paragraph';
  text: string;
}

const HEADING_PREFIX_PATTERN = /^#{1,3}\s+/;
const LIST_ITEM_PREFIX_PATTERN = /^[-*•]\s+/;

function parseLine(line: string): ArticleBlock {
  if (HEADING_PREFIX_PATTERN.test(line)) {
    return { type: 'heading', text: line.replace(HEADING_PREFIX_PATTERN, '') };
  }
  if (LIST_ITEM_PREFIX_PATTERN.test(line)) {
    return { type: 'listItem', text: line.replace(LIST_ITEM_PREFIX_PATTERN, '') };
  }
  return { type: 'paragraph', text: line };
}

/** Returns one block per non-empty line of `body`. Any other markup stays text. */
export function parseArticleBody(body: string): ArticleBlock[] {
  return body
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map(parseLine);
}
