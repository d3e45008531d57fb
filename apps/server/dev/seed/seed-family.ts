import type { SeedContext } from './seed-context.ts';

export async function seedFamily(_context: SeedContext): Promise<void> {}
