import type { AppStatus } from '../../../src/ports/app-lifecycle';

export class FakeAppLifecycle {
  readonly #listeners = new Set<(status: AppStatus) => void>();

  setStatus(status: AppStatus) {
    this.#listeners.forEach((listener) => listener(status));
  }

  subscribeToStatus = (listener: (status: AppStatus) => void) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  hideSplashScreen = jest.fn();
}
