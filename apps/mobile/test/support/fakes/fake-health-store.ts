import {
  SYNCED_TYPES,
  type ChangeRequest,
  type DailySteps,
  type HealthStore,
  type HealthStoreAccess,
  type SampledType,
  type StoreSample,
} from '../../../src/ports/health-store';

const PAGE_SIZE = 1000;

/** Keeps a log of writes, as the platforms do. A cursor is `logVersion:index` in one type's log. */
class FakeHealthStore implements HealthStore {
  readonly name = 'appleHealth';
  #logVersion = 0;
  #changes: { type: SampledType; sample?: StoreSample; deletedId?: string }[] = [];
  access: HealthStoreAccess = 'granted';
  dailySteps: DailySteps[] = [];
  /** True in HealthKit, which does not say whether a page is the last. */
  endsWithEmptyPage = false;

  writeSample(type: SampledType, sample: StoreSample) {
    this.#changes.push({ type, sample });
  }

  deleteSample(type: SampledType, externalId: string) {
    this.#changes.push({ type, deletedId: externalId });
  }

  /** Removes the deletions and the deleted samples from the log, which invalidates every cursor. */
  expireCursors() {
    const deletedIds = new Set(this.#changes.map((change) => change.deletedId));
    this.#changes = this.#changes.filter(
      ({ sample }) => sample && !deletedIds.has(sample.externalId),
    );
    this.#logVersion += 1;
  }

  requestAccess = async () => this.access;
  listReadableTypes = async () => (this.access === 'granted' ? SYNCED_TYPES : []);
  readDailySteps = async () => this.dailySteps;
  openAccessSettings = jest.fn(async () => {});

  readChanges = async ({ type, startTime, cursor }: ChangeRequest) => {
    const [logVersion, cursorIndex] = cursor?.split(':').map(Number) ?? [this.#logVersion, 0];
    const isRestarted = logVersion !== this.#logVersion;
    const startIndex = isRestarted ? 0 : cursorIndex;
    const changes = this.#changes
      .filter((change) => change.type === type)
      .slice(startIndex, startIndex + PAGE_SIZE);

    return {
      samples: changes.flatMap(({ sample }) => (sample && sample.time >= startTime ? sample : [])),
      // As in Health Connect, a read without a cursor reports no deletions.
      deletedExternalIds: cursor ? changes.flatMap((change) => change.deletedId ?? []) : [],
      nextCursor: `${this.#logVersion}:${startIndex + changes.length}`,
      hasMore: this.endsWithEmptyPage ? changes.length > 0 : changes.length === PAGE_SIZE,
      isRestarted,
    };
  };
}

export function createFakeHealthStore() {
  return new FakeHealthStore();
}
