/** An immutable value with change listeners, in the form that `useSyncExternalStore` takes. */
export class SnapshotStore<Snapshot> {
  readonly #listeners = new Set<() => void>();
  #snapshot: Snapshot;

  constructor(initialSnapshot: Snapshot) {
    this.#snapshot = initialSnapshot;
  }

  getSnapshot = (): Snapshot => this.#snapshot;

  subscribe = (listener: () => void): (() => void) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  setSnapshot(snapshot: Snapshot): void {
    this.#snapshot = snapshot;
    this.#listeners.forEach((listener) => listener());
  }
}
