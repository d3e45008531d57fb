import type { ShareSheet } from '../../src/ports/share-sheet';

export const previewShareSheet: ShareSheet = {};
