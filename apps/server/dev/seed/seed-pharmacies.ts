import type { SeedContext } from './seed-context.ts';

export async function seedPharmacies(_context: SeedContext): Promise<void> {}
