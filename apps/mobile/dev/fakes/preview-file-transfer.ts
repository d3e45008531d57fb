import type { FileTransfer } from '../../src/ports/file-transfer';

export const previewFileTransfer: FileTransfer = {};
