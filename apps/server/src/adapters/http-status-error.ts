/** An error response from an external service. The log records `code` and omits `message`. */
export class HttpStatusError extends Error {
  readonly code: string;

  constructor(serviceName: string, status: number, code = `HTTP_${status}`) {
    super(`${serviceName} responded with status=${status} and code=${code}`);
    this.code = code;
  }
}
