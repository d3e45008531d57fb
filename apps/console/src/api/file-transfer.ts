import { parseErrorResponse } from '@portal/contract/api-client';
import { ApiError } from '@portal/contract/errors';
import { BASE_URL } from './api.ts';

/** For a request or a response that is not JSON. It has no timeout, and rejects with an `ApiError`. */
export async function transferFile(path: string, init?: RequestInit): Promise<Blob> {
  try {
    const response = await fetch(BASE_URL + path, init);
    if (!response.ok) throw parseErrorResponse(response.status, await response.text());

    return await response.blob();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError('network_unavailable', `path=${path} failed: ${String(error)}`);
  }
}

export function saveFile(fileName: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;

  link.click();
  URL.revokeObjectURL(link.href);
}
