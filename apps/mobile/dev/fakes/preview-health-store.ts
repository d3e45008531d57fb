import { addDays, getCalendarDate } from '@portal/contract/calendar-dates';
import { DAY_MS, MINUTE_MS } from '@portal/contract/durations';
import { deviceClock } from '../../src/adapters/device-clock';
import type { HealthStore, StoreSample } from '../../src/ports/health-store';
import { convertToPhoneTime } from '../../src/time/phone-time';

const SAMPLE_INTERVAL_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 1000;

function createHeartRateSample(sampleIndex: number): StoreSample {
  const time = new Date(sampleIndex * SAMPLE_INTERVAL_MS);
  const baseRate = time.getHours() < 7 ? 60 : 78;
  const value = baseRate + 7 * Math.sin(sampleIndex) + 4 * Math.sin(sampleIndex / 400);

  return { externalId: `preview-${sampleIndex}`, time, value };
}

/** A watch that measures the heart rate every five minutes and counts steps. */
export const previewHealthStore: HealthStore = {
  name: 'healthConnect',
  requestAccess: async () =>
    window.confirm('Allow access to the simulated health store?') ? 'granted' : 'denied',
  listReadableTypes: async () => ['steps', 'heartRate'],

  readChanges: async ({ startTime, cursor }) => {
    const firstIndex = Number(cursor ?? Math.ceil(startTime.getTime() / SAMPLE_INTERVAL_MS));
    const sampleCount = Math.min(
      PAGE_SIZE,
      Math.ceil(Date.now() / SAMPLE_INTERVAL_MS) - firstIndex,
    );

    return {
      samples: Array.from({ length: sampleCount }, (_item, index) =>
        createHeartRateSample(firstIndex + index),
      ),
      deletedExternalIds: [],
      nextCursor: String(firstIndex + sampleCount),
      hasMore: sampleCount === PAGE_SIZE,
    };
  },

  readDailySteps: async (startOfDay, endOfDay) => {
    const startDate = getCalendarDate(convertToPhoneTime(startOfDay, deviceClock));
    const dayCount = Math.ceil((endOfDay.getTime() - startOfDay.getTime()) / DAY_MS);

    return Array.from({ length: dayCount }, (_item, index) => {
      const date = addDays(startDate, index);
      return { date, stepCount: 7000 + 2500 * Math.sin(Date.parse(date)) };
    });
  },

  openAccessSettings: async () => window.alert('On a phone, this opens the health settings.'),
};
