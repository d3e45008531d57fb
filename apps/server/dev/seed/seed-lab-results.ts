import type { SeedContext } from './seed-context.ts';

export async function seedLabResults(_context: SeedContext): Promise<void> {}
