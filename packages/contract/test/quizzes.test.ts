import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeScore, isPassingScore, MAX_QUESTION_COUNT } from '../src/quizzes.ts';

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
