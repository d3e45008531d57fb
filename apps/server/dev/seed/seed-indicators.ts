import { addDays } from '@portal/contract/calendar-dates';
import type { Measurement } from '@portal/contract/indicators';
import { routes } from '@portal/contract/route-table';
import { convertToInstant } from '../../src/time/hospital-time.ts';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import type { SeedContext } from './seed-context.ts';

const HISTORY_DAY_COUNT = 360;

type ManualEntry = Measurement & { note?: string };
type GetInstant = (daysAgo: number, time: string) => string;

/** Returns every `step`th day from yesterday back to `dayCount` days ago. */
function listDaysAgo(step: number, dayCount = HISTORY_DAY_COUNT): number[] {
  return Array.from({ length: Math.ceil(dayCount / step) }, (_item, index) => 1 + index * step);
}

/** Returns `center` plus or minus at most `spread`. The same `key` gives the same result. */
function varyValue(center: number, spread: number, key: string, fractionDigits = 0): number {
  const fraction = Number.parseInt(deriveUuid(`${key} ${spread}`).slice(0, 4), 16) / 0xffff;
  return Number((center + spread * (2 * fraction - 1)).toFixed(fractionDigits));
}

/** The demo patient is treated for hypertension, so the pressure falls over the year. */
function buildBloodPressure(daysAgo: number, measuredAt: string): Measurement {
  const trend = daysAgo / HISTORY_DAY_COUNT;

  return {
    type: 'bloodPressure',
    systolic: varyValue(126 + 24 * trend, 7, measuredAt),
    diastolic: varyValue(80 + 14 * trend, 4, measuredAt),
    measuredAt,
  };
}

function buildWeight(daysAgo: number, measuredAt: string): Measurement {
  const value = varyValue(70.5 + (6 * daysAgo) / HISTORY_DAY_COUNT, 0.4, measuredAt, 1);
  return { type: 'weight', value, measuredAt };
}

/** A cuff, a scale and a watch. */
function listDeviceMeasurements(getInstant: GetInstant): Measurement[] {
  const pressures = listDaysAgo(3).flatMap((daysAgo) =>
    ['07:40', '19:15'].map((time) => buildBloodPressure(daysAgo, getInstant(daysAgo, time))),
  );

  const scaleReadings = listDaysAgo(7).flatMap((daysAgo): Measurement[] => {
    const measuredAt = getInstant(daysAgo, '07:20');
    const bodyFat = varyValue(30 + (3 * daysAgo) / HISTORY_DAY_COUNT, 0.3, measuredAt, 1);
    return [buildWeight(daysAgo, measuredAt), { type: 'bodyFat', value: bodyFat, measuredAt }];
  });

  const stepTotals = listDaysAgo(1).map((daysAgo): Measurement => {
    const measuredAt = getInstant(daysAgo, '00:00');
    const value = varyValue(8200 - (3500 * daysAgo) / HISTORY_DAY_COUNT, 1800, measuredAt);
    return { type: 'steps', value, measuredAt };
  });

  const heartRates = listDaysAgo(1).flatMap((daysAgo) =>
    Object.entries({ '05:00': 59, '11:00': 76, '18:00': 98, '22:00': 68 }).map(
      ([time, rate]): Measurement => {
        const measuredAt = getInstant(daysAgo, time);
        return { type: 'heartRate', value: varyValue(rate, rate / 12, measuredAt), measuredAt };
      },
    ),
  );

  return [...pressures, ...scaleReadings, ...stepTotals, ...heartRates];
}

function listOwnEntries(getInstant: GetInstant): ManualEntry[] {
  const morningReadings = listDaysAgo(18).flatMap((daysAgo): ManualEntry[] => {
    const measuredAt = getInstant(daysAgo, '08:05');
    return [
      { type: 'glucose', value: varyValue(98, 8, measuredAt), measuredAt, mealContext: 'fasting' },
      { type: 'pulse', value: varyValue(72, 6, measuredAt), measuredAt },
    ];
  });

  return [
    ...morningReadings,
    { type: 'height', value: 166, measuredAt: getInstant(HISTORY_DAY_COUNT, '09:00') },
    { ...buildBloodPressure(1, getInstant(1, '21:30')), note: 'After an evening walk' },
    { type: 'temperature', value: 38.3, measuredAt: getInstant(14, '20:30'), note: 'Sore throat' },
    { type: 'temperature', value: 37.6, measuredAt: getInstant(13, '08:30') },
    { type: 'temperature', value: 36.7, measuredAt: getInstant(11, '08:30') },
  ];
}

function listParentEntries(getInstant: GetInstant): ManualEntry[] {
  return listDaysAgo(5, 30).flatMap((daysAgo): ManualEntry[] => {
    const measuredAt = getInstant(daysAgo, '08:30');
    return [
      {
        type: 'glucose',
        value: varyValue(134, 18, measuredAt),
        measuredAt,
        mealContext: 'fasting',
      },
      buildBloodPressure(daysAgo, measuredAt),
    ];
  });
}

async function createEntries(
  { demoUser: { api } }: SeedContext,
  profileId: string,
  entries: ManualEntry[],
): Promise<void> {
  for (const entry of entries) {
    await api.callRoute(routes.createIndicatorEntry, {
      params: { profileId },
      body: { ...entry, id: deriveUuid(`${profileId} ${entry.type} ${entry.measuredAt}`) },
    });
  }
}

export async function seedIndicators(context: SeedContext): Promise<void> {
  const { api, profileId } = context.demoUser;
  const { TIME_ZONE } = context.server.dependencies.configuration;

  function getInstant(daysAgo: number, time: string): string {
    const date = addDays(context.firstSeedDate, -daysAgo);
    return convertToInstant(date, time, TIME_ZONE) ?? `${date}T12:00:00Z`;
  }

  const samples = listDeviceMeasurements(getInstant).map((measurement) => ({
    ...measurement,
    externalId: `seed ${measurement.type} ${measurement.measuredAt}`,
  }));
  await api.callRoute(routes.importHealthSamples, { params: { profileId }, body: { samples } });
  await createEntries(context, profileId, listOwnEntries(getInstant));
  await api.callRoute(routes.saveIndicatorTarget, {
    params: { profileId, type: 'bloodPressure' },
    body: { min: 110, max: 130, diastolicMin: 65, diastolicMax: 85 },
  });

  const profiles = await api.callRoute(routes.listProfiles, {});
  const parent = profiles.items.find(
    ({ relation, consentStatus }) => relation === 'parent' && consentStatus === 'active',
  );
  if (parent) await createEntries(context, parent.id, listParentEntries(getInstant));
}
