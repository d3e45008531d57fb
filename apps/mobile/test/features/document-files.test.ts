import { MAX_FILE_BYTES } from '@portal/contract/documents';
import { runTransfer, TRANSFER_IDLE_TIMEOUT_MS } from '../../src/api/run-transfer';
import {
  PageLimitError,
  preparePickedFile,
  preparePickedFiles,
  UnreadableImageError,
} from '../../src/features/documents/prepare-picked-file';
import { createFakeDevice } from '../support/fake-device';

describe('preparePickedFile', () => {
  let device;
  beforeEach(() => {
    device = createFakeDevice();
  });

  function prepareFile(mimeType, sizeBytes) {
    const file = device.filePicker.createPickedFile({ mimeType, content: Buffer.alloc(sizeBytes) });
    return preparePickedFile(device, file);
  }

  test('accepts a PDF of exactly 20 MB unchanged', async () => {
    expect(await prepareFile('application/pdf', MAX_FILE_BYTES)).toMatchObject({
      sizeBytes: MAX_FILE_BYTES,
    });
  });

  test.each([
    ['application/pdf', 0, 'empty_file'],
    ['image/jpeg', MAX_FILE_BYTES + 1, 'file_too_large'],
    ['application/msword', 100, 'unsupported_file_type'],
  ])('refuses %s of %i bytes with %s and deletes the copy', async (mimeType, sizeBytes, code) => {
    await expect(prepareFile(mimeType, sizeBytes)).rejects.toMatchObject({ code });

    expect(device.files.size).toBe(0);
  });

  test('does not fall back to the original of an image that cannot be compressed', async () => {
    device.imageCompressor.compressImage.mockRejectedValue(new Error('Decoding failed'));

    await expect(prepareFile('image/heic', 100)).rejects.toBeInstanceOf(UnreadableImageError);
  });
});

describe('preparePickedFiles', () => {
  test.each([
    ['the page count', { sizeBytes: 100 }, 3],
    ['20 MB in all', { sizeBytes: MAX_FILE_BYTES - 200 }, 20],
  ])('skips and deletes the photos beyond %s', async (_description, selectedFile, maxFileCount) => {
    const device = createFakeDevice();
    const photo = { mimeType: 'image/png', content: Buffer.alloc(100) };
    const pickedFiles = Array(5).fill(photo).map(device.filePicker.createPickedFile);

    const { skipError } = await preparePickedFiles(
      device,
      pickedFiles,
      [selectedFile],
      maxFileCount,
    );

    expect(skipError).toMatchObject({ skippedCount: 3, reason: expect.any(PageLimitError) });
    expect(device.files.size).toBe(2);
  });
});

describe('runTransfer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Starts a transfer that ends only when it is aborted. */
  function startTransfer(callerControls?) {
    let controls;
    const result = runTransfer((transferControls) => {
      controls = transferControls;
      return new Promise((_resolve, reject) => controls.signal.addEventListener('abort', reject));
    }, callerControls);

    return { ...controls, result };
  }

  test('does not limit a transfer that makes progress', () => {
    const { signal, onProgress } = startTransfer();

    for (const fraction of [0.2, 0.4, 0.6, 0.8]) {
      jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS - 1);
      onProgress(fraction);
    }

    expect(signal.aborted).toBe(false);
  });

  test('fails a transfer that is idle', async () => {
    const { result } = startTransfer();

    jest.advanceTimersByTime(TRANSFER_IDLE_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code: 'network_unavailable' });
  });

  test("aborts with the caller's signal", async () => {
    const abortController = new AbortController();
    const { result } = startTransfer({ signal: abortController.signal });

    abortController.abort();

    await expect(result).rejects.toMatchObject({ code: 'network_unavailable' });
  });
});
