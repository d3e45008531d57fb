import type { SeedContext } from './seed-context.ts';

export async function seedLibrary(_context: SeedContext): Promise<void> {}
