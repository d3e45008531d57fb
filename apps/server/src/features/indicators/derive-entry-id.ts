import { hash } from 'node:crypto';

/** Returns the same version 8 UUID for the same arguments, so the primary key deduplicates. */
export function deriveEntryId(namespace: 'bmi' | 'sample', name: string): string {
  const hex = hash('sha256', `${namespace}:${name}`);
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
