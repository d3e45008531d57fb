/** Runs asynchronous tasks one at a time, in call order. A failed task does not stop later ones. */
export class SerialExecutor {
  #lastTask: Promise<unknown> = Promise.resolve();

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.#lastTask.then(task);
    this.#lastTask = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.#lastTask;
  }
}
