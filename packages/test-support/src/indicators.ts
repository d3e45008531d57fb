import { randomUUID } from 'node:crypto';
import type { IndicatorType } from '@portal/contract/indicator-rules';
import type { IndicatorTarget, TargetType } from '@portal/contract/indicator-targets';
import type {
  ChartRange,
  EntryInput,
  HealthSample,
  IndicatorEntry,
  MealContext,
} from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

type EntryAttributes = { id?: string; measuredAt?: string; note?: string } & (
  | {
      type: Exclude<IndicatorType, 'bloodPressure' | 'bmi'>;
      value: number;
      mealContext?: MealContext;
    }
  | { type: 'bloodPressure'; systolic: number; diastolic: number }
);

/** `measuredAt` defaults to the server's current time. */
export function createIndicatorEntry(
  server: TestBackend,
  { api, profileId }: TestProfile,
  attributes: EntryAttributes,
) {
  return api.callRoute(routes.createIndicatorEntry, {
    params: { profileId },
    body: { id: randomUUID(), measuredAt: server.clock.now().toISOString(), ...attributes },
  });
}

export function updateIndicatorEntry(
  { api, profileId }: TestProfile,
  entry: IndicatorEntry,
  changes: Partial<EntryInput>,
) {
  return api.callRoute(routes.updateIndicatorEntry, {
    params: { profileId, entryId: entry.id },
    body: { ...entry, ...changes } as EntryInput,
  });
}

export function deleteIndicatorEntry({ api, profileId }: TestProfile, entryId: string) {
  return api.callRoute(routes.deleteIndicatorEntry, { params: { profileId, entryId } });
}

export function importHealthSamples(
  { api, profileId }: TestProfile,
  samples: HealthSample[],
  deletedExternalIds: string[] = [],
) {
  return api.callRoute(routes.importHealthSamples, {
    params: { profileId },
    body: { samples, deletedExternalIds },
  });
}

/** Returns the entries of all pages, latest first. */
export async function listIndicatorEntries({ api, profileId }: TestProfile, type: IndicatorType) {
  const entries = [];
  let cursor: string | undefined;

  do {
    const page = await api.callRoute(routes.listIndicatorEntries, {
      params: { profileId, type },
      query: { cursor, limit: 200 },
    });
    entries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);

  return entries;
}

export async function listIndicatorValues(profile: TestProfile, type: IndicatorType) {
  return (await listIndicatorEntries(profile, type)).map((entry) => entry.value);
}

export function getIndicatorChart(
  { api, profileId }: TestProfile,
  type: IndicatorType,
  range: ChartRange,
) {
  return api.callRoute(routes.getIndicatorChart, { params: { profileId, type }, query: { range } });
}

export function saveIndicatorTarget(
  { api, profileId }: TestProfile,
  type: TargetType,
  target: Partial<IndicatorTarget>,
) {
  return api.callRoute(routes.saveIndicatorTarget, { params: { profileId, type }, body: target });
}

export function deleteIndicatorTarget({ api, profileId }: TestProfile, type: TargetType) {
  return api.callRoute(routes.deleteIndicatorTarget, { params: { profileId, type } });
}
