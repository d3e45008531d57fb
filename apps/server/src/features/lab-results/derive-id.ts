import { createHash } from 'node:crypto';

/** Returns a version 8 UUID that is the same for the same `parentId` and `key`. */
export function deriveId(parentId: string, key: string): string {
  const hex = createHash('sha256').update(`${parentId}/${key}`).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}
