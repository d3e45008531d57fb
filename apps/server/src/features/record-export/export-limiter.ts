import { ApiError } from '@portal/contract/errors';

const MAX_EXPORT_COUNT_PER_ACCOUNT = 3;
const MAX_EXPORT_COUNT = 50;

/** Bounds the temporary disk space that the downloads occupy in this process. */
export class ExportLimiter {
  readonly #activeExports = new Set<{ userId: string }>();

  async runExport(userId: string, sendExport: () => Promise<void>): Promise<void> {
    const activeCount = [...this.#activeExports].filter((item) => item.userId === userId).length;
    if (activeCount >= MAX_EXPORT_COUNT_PER_ACCOUNT) {
      throw new ApiError(
        'rate_limited',
        `The account already has ${activeCount} exports in progress`,
      );
    }
    if (this.#activeExports.size >= MAX_EXPORT_COUNT)
      throw new ApiError(
        'service_unavailable',
        `${MAX_EXPORT_COUNT} exports are in progress; repeat the request`,
      );

    const activeExport = { userId };
    this.#activeExports.add(activeExport);
    try {
      await sendExport();
    } finally {
      this.#activeExports.delete(activeExport);
    }
  }
}
