import type { LocalFiles } from '../../src/ports/local-files';

export const previewLocalFiles: LocalFiles = { retainProfiles: () => Promise.resolve() };
