/**
 * Counts the activities that the app lock must not interrupt: a call, a picker, a payment page.
 * They take the app to the background while the user is still present.
 */
export class LockExemptions {
  #activeCount = 0;

  get isExempt(): boolean {
    return this.#activeCount > 0;
  }

  /** Returns the function that ends the exemption. */
  beginExemption(): () => void {
    this.#activeCount += 1;
    return () => {
      this.#activeCount -= 1;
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
}
