import type { ShareSheet } from '../ports/share-sheet';

export const deviceShareSheet: ShareSheet = {};
