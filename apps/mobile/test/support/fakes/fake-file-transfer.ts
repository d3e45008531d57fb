import { buildUploadRequest } from '@portal/test-support/documents';

/** Sends through `network`, so its faults apply. A pending upload has a progress of 50 %. */
export function createFakeFileTransfer({ files, network }) {
  return {
    uploadFile: async ({ url, token, fields, fileUris, signal, onProgress }) => {
      const content = fileUris.map((uri) => files.get(uri));
      const request = buildUploadRequest(token, fields, { content });
      onProgress(0.5);

      const response = await network.fetch(url, { ...request, signal });
      return { status: response.status, body: await response.text() };
    },

    downloadFile: async ({ url, token, fileUri, signal }) => {
      const headers = token ? { authorization: `Bearer ${token}` } : undefined;
      const response = await network.fetch(url, { method: 'GET', headers, signal });
      if (response.ok) files.set(fileUri, Buffer.from(await response.arrayBuffer()));

      return { status: response.status };
    },
  };
}
