import { expect, test } from 'vitest';
import { parseArticleBody } from '../src/article-body.ts';

test.each([
  ['# Sleep', { type: 'heading', text: 'Sleep' }],
  ['- Walk', { type: 'listItem', text: 'Walk' }],
  ['•\tWalk', { type: 'listItem', text: 'Walk' }],
  ['-18 °C is cold enough', { type: 'paragraph', text: '-18 °C is cold enough' }],
  ['<b>Salt</b>', { type: 'paragraph', text: '<b>Salt</b>' }],
])('parses the article line %j', (line, expectedBlock) => {
  expect(parseArticleBody(line)).toEqual([expectedBlock]);
});

test('ignores blank lines and carriage returns in an article', () => {
  const blocks = parseArticleBody('First\r\n \r\nSecond\n');

  expect(blocks.map((block) => block.text)).toEqual(['First', 'Second']);
});
