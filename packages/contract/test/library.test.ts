import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseArticleBody } from '../src/article-body.ts';
import { computeScore, isPassingScore, MAX_QUESTION_COUNT } from '../src/quizzes.ts';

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

test('a score passes exactly when at least 7 in 10 answers are correct', async () => {
  const counts = fc
    .integer({ min: 1, max: MAX_QUESTION_COUNT })
    .chain((questionCount) => fc.tuple(fc.nat(questionCount), fc.constant(questionCount)));

  await fc.assert(
    fc.property(counts, ([correctCount, questionCount]) => {
      expect(isPassingScore(computeScore(correctCount, questionCount))).toBe(
        10 * correctCount >= 7 * questionCount,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
