import type { FileTransfer } from '../ports/file-transfer';

export const deviceFileTransfer: FileTransfer = {};
