/**
 * Counts the activities that the app lock must not interrupt: a call, a picker, a payment page.
 * They take the app to the background while the user is still present.
 */
export class LockExemptions {
  readonly #endListeners = new Set<() => void>();
  #activeCount = 0;

  get isExempt(): boolean {
    return this.#activeCount > 0;
  }

  /** Returns the function that ends the exemption. */
  beginExemption(): () => void {
    this.#activeCount += 1;
    return () => {
      this.#activeCount -= 1;
      if (!this.isExempt) this.#endListeners.forEach((listener) => listener());
    };
  }

  async runExempt<Result>(activity: () => Promise<Result>): Promise<Result> {
    const endExemption = this.beginExemption();
    try {
      return await activity();
    } finally {
      endExemption();
    }
  }

  /** Reports the end of the last active exemption. Returns the function that unsubscribes. */
  subscribeToEnd(listener: () => void): () => void {
    this.#endListeners.add(listener);
    return () => this.#endListeners.delete(listener);
  }
}
