import { ApiError } from '@portal/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';

const MAX_TOTAL_BYTES = 40 * 1024 * 1024;

/** Bounds the memory of the request bodies that are being received, queued or imported. */
export class BodyLimiter {
  readonly #byteCountByOwner = new Map<FastifyRequest | Buffer, number>();

  /** Reserves the declared length. A chunked body has none, and counts from `holdBody` on. */
  admitRequest(request: FastifyRequest, reply: FastifyReply): void {
    const byteCount = Number(request.headers['content-length'] ?? 0);
    // Fastify refuses a body over its limit with 413, and a closed response emits no further `close`.
    if (byteCount > request.routeOptions.bodyLimit || reply.raw.closed) return;

    this.#reserveBytes(request, byteCount);
    reply.raw.once('close', () => this.#byteCountByOwner.delete(request));
  }

  /** Counts `body` until `useBody` settles, also when the client disconnects earlier. */
  async holdBody<Result>(
    request: FastifyRequest,
    body: Buffer,
    useBody: () => Promise<Result>,
  ): Promise<Result> {
    this.#byteCountByOwner.delete(request);
    this.#reserveBytes(body, body.length);

    try {
      return await useBody();
    } finally {
      this.#byteCountByOwner.delete(body);
    }
  }

  #reserveBytes(owner: FastifyRequest | Buffer, byteCount: number): void {
    const totalBytes = this.#byteCountByOwner
      .values()
      .reduce((sum, count) => sum + count, byteCount);
    if (totalBytes > MAX_TOTAL_BYTES) {
      throw new ApiError(
        'service_unavailable',
        `The imports in progress would exceed ${MAX_TOTAL_BYTES} bytes; repeat the request`,
      );
    }
    this.#byteCountByOwner.set(owner, byteCount);
  }
}
