import { File } from 'expo-file-system';
import type { FileTransfer, MultipartBody } from '../ports/file-transfer';

// expo-file-system reports an HTTP status only in its error message. Android adds the colon.
const STATUS_MESSAGE_PATTERN = /response has status:? (\d{3})/;

/** `totalBytes` is -1 when a response has no Content-Length. */
function computeFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

function buildFormData({ fields, fileUris }: MultipartBody): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) formData.append(name, value);

  for (const uri of fileUris) {
    // React Native reads a part with `uri` from the disk. The server detects the real type.
    const filePart = { uri, name: 'file', type: 'application/octet-stream' };
    formData.append('file', filePart as unknown as Blob);
  }
  return formData;
}

export const deviceFileTransfer: FileTransfer = {
  // `File.upload` sends only one file, and `fetch` reports no upload progress.
  uploadFile: ({ url, token, signal, onProgress, ...body }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.upload.onprogress = ({ loaded, total }) => onProgress(computeFraction(loaded, total));
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      // `loadend` follows `error`, `timeout` and `abort`. After `load` the promise is already settled.
      request.onloadend = () => reject(new Error('The upload ended without a response'));

      request.open('POST', url);
      request.setRequestHeader('authorization', `Bearer ${token}`);
      request.send(buildFormData(body));

      if (signal.aborted) request.abort();
      signal.addEventListener('abort', () => request.abort());
    }),

  downloadFile: async ({ url, token, fileUri, signal, onProgress }) => {
    try {
      await File.downloadFileAsync(url, new File(fileUri), {
        headers: token ? { authorization: `Bearer ${token}` } : {},
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(computeFraction(bytesWritten, totalBytes)),
      });
      return { status: 200 };
    } catch (error) {
      const status = STATUS_MESSAGE_PATTERN.exec(String(error))?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
  },
};
