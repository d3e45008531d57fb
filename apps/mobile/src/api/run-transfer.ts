import { SECOND_MS } from '@portal/contract/durations';
import { ApiError } from '@portal/contract/errors';
import type { TransferControls } from '../ports/file-transfer';

// Longer than the request timeout: progress counts bytes that are still in the socket's buffer.
export const TRANSFER_IDLE_TIMEOUT_MS = 30 * SECOND_MS;

/**
 * Runs `transfer` for as long as it makes progress. Rejects with `network_unavailable` when it
 * fails, is aborted, or is idle for `TRANSFER_IDLE_TIMEOUT_MS`.
 */
export async function runTransfer<Result>(
  transfer: (controls: TransferControls) => Promise<Result>,
  { signal, onProgress }: Partial<TransferControls> = {},
): Promise<Result> {
  const abortController = new AbortController();
  let idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);

  function abortTransfer(): void {
    abortController.abort();
  }

  function reportProgress(fraction: number): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortTransfer, TRANSFER_IDLE_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  if (signal?.aborted) abortTransfer();
  signal?.addEventListener('abort', abortTransfer);

  try {
    return await transfer({ signal: abortController.signal, onProgress: reportProgress });
  } catch (error) {
    throw new ApiError('network_unavailable', `The file transfer failed: ${String(error)}`);
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
