import type { SeedContext } from './seed-context.ts';

export async function seedDocuments(_context: SeedContext): Promise<void> {}
