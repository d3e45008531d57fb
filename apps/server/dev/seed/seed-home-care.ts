import type { SeedContext } from './seed-context.ts';

export async function seedHomeCare(_context: SeedContext): Promise<void> {}
