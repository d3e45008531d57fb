/** Counts the outcomes of concurrent requests, as in `{ success: 1, slot_unavailable: 19 }`. */
export async function countOutcomes(requests: Promise<unknown>[]) {
  const countByOutcome: Record<string, number> = {};

  for (const result of await Promise.allSettled(requests)) {
    const outcome = result.status === 'fulfilled' ? 'success' : result.reason.code;
    countByOutcome[outcome] = (countByOutcome[outcome] ?? 0) + 1;
  }
  return countByOutcome;
}
