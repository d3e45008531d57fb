import type { LocalFiles } from '../ports/local-files';

export const deviceLocalFiles: LocalFiles = { retainProfiles: () => Promise.resolve() };
