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

/** Keeps a log of writes, as the platforms do. A cursor is an index into the log of one type. */
class FakeHealthStore implements HealthStore {
  readonly name = 'appleHealth';
  readonly #changes: { type: SampledType; sample?: StoreSample; deletedId?: string }[] = [];
  access: HealthStoreAccess = 'granted';
  dailySteps: DailySteps[] = [];

  writeSample(type: SampledType, sample: StoreSample) {
    this.#changes.push({ type, sample });
  }

  deleteSample(type: SampledType, externalId: string) {
    this.#changes.push({ type, deletedId: externalId });
  }

  requestAccess = async () => this.access;
  listReadableTypes = async () => (this.access === 'granted' ? SYNCED_TYPES : []);
  readDailySteps = async () => this.dailySteps;
  openAccessSettings = jest.fn(async () => {});

  readChanges = async ({ type, startTime, cursor }: ChangeRequest) => {
    const startIndex = Number(cursor ?? 0);
    const changes = this.#changes
      .filter((change) => change.type === type)
      .slice(startIndex, startIndex + PAGE_SIZE);

    return {
      samples: changes.flatMap(({ sample }) => (sample && sample.time >= startTime ? sample : [])),
      deletedExternalIds: changes.flatMap((change) => change.deletedId ?? []),
      nextCursor: String(startIndex + changes.length),
      hasMore: changes.length === PAGE_SIZE,
    };
  };
}

export function createFakeHealthStore() {
  return new FakeHealthStore();
}
