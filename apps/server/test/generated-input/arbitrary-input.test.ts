import { routes } from '@portal/contract/route-table';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildArbitraryInput } from './arbitrary-input.ts';

// json-imports.test.ts expects accepted rows for each import route.
const inputSchemas = Object.entries(routes)
  .filter(([, route]) => !route.itemSchema)
  .flatMap(([routeName, route]) =>
    ['query', 'body'].map((part) => ({ routeName, part, schema: route[part] })),
  )
  .filter(({ schema }) => schema);

test.each(inputSchemas)(
  'a generated $part of $routeName can pass validation',
  async ({ schema }) => {
    const inputs = await fc.sample(buildArbitraryInput(schema), { seed: 1, numRuns: 10 });

    expect(inputs.map((input) => schema.safeParse(input).success)).toContain(true);
  },
);
