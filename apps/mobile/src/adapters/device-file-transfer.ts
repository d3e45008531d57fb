import { File, UploadType } from 'expo-file-system';
import type { FileTransfer } from '../ports/file-transfer';

/** `totalBytes` is -1 when a response has no Content-Length. */
function computeFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

export const deviceFileTransfer: FileTransfer = {
  uploadFile: ({ url, token, fields, fileUri, signal, onProgress }) =>
    new File(fileUri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // The server detects the type from the content.
      mimeType: 'application/octet-stream',
      parameters: fields,
      headers: { authorization: `Bearer ${token}` },
      // An iOS background session waits for a connection instead of reporting a failure.
      sessionType: 'foreground',
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(computeFraction(bytesSent, totalBytes)),
    }),

  downloadFile: async ({ url, token, fileUri, signal, onProgress }) => {
    await File.downloadFileAsync(url, new File(fileUri), {
      headers: token ? { authorization: `Bearer ${token}` } : {},
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(computeFraction(bytesWritten, totalBytes)),
    });
  },
};
