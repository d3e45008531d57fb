import type { FileTransfer } from '../../src/ports/file-transfer';
import { previewFiles, readPreviewFile } from './preview-local-files';

/** Uses `fetch`, which reports no progress. */
export const previewFileTransfer: FileTransfer = {
  uploadFile: async ({ url, token, fields, fileUris, signal }) => {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    for (const uri of fileUris) body.append('file', readPreviewFile(uri));

    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
  },

  downloadFile: async ({ url, token, fileUri, signal }) => {
    const headers = token ? { authorization: `Bearer ${token}` } : undefined;
    const response = await fetch(url, { headers, signal });
    if (response.ok) previewFiles.set(fileUri, await response.blob());

    return { status: response.status };
  },
};
