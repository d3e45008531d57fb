/** An error response from an external service. The log records `code` and omits `message`. */
export class HttpStatusError extends Error {
  readonly code: string;

  constructor(serviceName: string, status: number) {
    super(`${serviceName} responded with status=${status}`);
    this.code = `HTTP_${status}`;
  }
}
