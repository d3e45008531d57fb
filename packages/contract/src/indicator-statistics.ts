import { z } from 'zod';

/** Inclusive hours of an entry's own local time. The rollup stores sums by them, so a change needs a migration. */
export const DAY_PART_HOURS = {
  morning: { first: 4, last: 11 },
  evening: { first: 17, last: 23 },
};
export type DayPart = keyof typeof DAY_PART_HOURS;

const meansSchema = z.object({ mean: z.number(), diastolicMean: z.number().nullable() });
export type Means = z.infer<typeof meansSchema>;

const dayPartSchema = meansSchema
  .extend({ count: z.int() })
  .nullable()
  .describe('Null for steps, and without an entry in that part of the day.');

export const indicatorStatisticsSchema = z
  .object({
    count: z.int(),
    mean: z.number().nullable(),
    min: z.number().nullable(),
    max: z.number().nullable(),
    diastolicMean: z.number().nullable(),
    diastolicMin: z.number().nullable(),
    diastolicMax: z.number().nullable(),
    morning: dayPartSchema,
    evening: dayPartSchema,
    change: meansSchema
      .nullable()
      .describe('The means minus those of the previous period. Null when either has no entry.'),
    inTargetCount: z.int().nullable().describe('Null without a target.'),
  })
  .describe(
    'Over entries, not days. `mean`, `min` and `max` are systolic for blood pressure, and null when `count` is 0.',
  );
export type IndicatorStatistics = z.infer<typeof indicatorStatisticsSchema>;
