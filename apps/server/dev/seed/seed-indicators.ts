import type { SeedContext } from './seed-context.ts';

export async function seedIndicators(_context: SeedContext): Promise<void> {}
