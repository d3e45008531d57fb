import { inspect } from 'node:util';
import * as fc from 'fast-check';

const { GENERATED_INPUT_SEED = 1, GENERATED_INPUT_COUNT } = process.env;

function describeInput(input: unknown) {
  return inspect(Buffer.isBuffer(input) ? input.toString('latin1') : input, { depth: null });
}

/**
 * Calls `checkInput` with each generated input, and counts the outcomes that it returns. When
 * `GENERATED_INPUT_COUNT` is set, it replaces `inputCount` and the counts are printed.
 */
export async function checkGeneratedInput<Input>(
  arbitrary: fc.Arbitrary<Input>,
  inputCount: number,
  checkInput: (input: Input) => Promise<string | number>,
) {
  // fc.assert would shrink a failing input against a database that the earlier inputs changed.
  const inputs = await fc.sample(arbitrary, {
    seed: Number(GENERATED_INPUT_SEED),
    numRuns: Number(GENERATED_INPUT_COUNT ?? inputCount),
    unbiased: true,
  });
  const countByOutcome: Record<string, number> = {};

  for (const input of inputs) {
    const outcome = await checkInput(input).catch((cause) => {
      throw new Error(`checkInput failed for input=${describeInput(input)}`, { cause });
    });
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }

  if (GENERATED_INPUT_COUNT) console.info(JSON.stringify(countByOutcome));
  return countByOutcome;
}
