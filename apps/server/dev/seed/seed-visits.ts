import type { SeedContext } from './seed-context.ts';

export async function seedVisits(_context: SeedContext): Promise<void> {}
