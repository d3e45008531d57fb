import { ApiError } from '@portal/contract/errors';

const MAX_CONCURRENT_EXPORT_COUNT = 3;

/** Bounds the temporary disk space that the downloads of one account occupy in this process. */
export class ExportLimiter {
  readonly #activeExports = new Set<{ userId: string }>();

  async runExport(userId: string, sendExport: () => Promise<void>): Promise<void> {
    const activeCount = [...this.#activeExports].filter((item) => item.userId === userId).length;
    if (activeCount >= MAX_CONCURRENT_EXPORT_COUNT) {
      throw new ApiError(
        'rate_limited',
        `The account already has ${activeCount} exports in progress`,
      );
    }

    const activeExport = { userId };
    this.#activeExports.add(activeExport);
    try {
      await sendExport();
    } finally {
      this.#activeExports.delete(activeExport);
    }
  }
}
