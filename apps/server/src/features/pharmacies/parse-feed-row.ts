import { addDays, getCalendarDate, getClockTime } from '@portal/contract/calendar-dates';
import {
  calendarDateSchema,
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
} from '@portal/contract/fields';
import { z } from 'zod';
import { collapseWhitespace } from '../../text/collapse-whitespace.ts';
import { convertToInstant } from '../../time/hospital-time.ts';
import type { PharmacyDuty } from './pharmacy-repository.ts';

const FEED_CITY = 'İzmir';
const FEED_TIME_ZONE = 'Europe/Istanbul';
const REGION_NUMBER_PATTERN = /[\s-]+\d+$/;

// Number('') is 0, and no coordinate of FEED_CITY is 0, so 0 means that the value is missing.
const coordinateSchema = z
  .string()
  .transform((text) => Number(text.replace(',', '.')))
  .refine((coordinate) => coordinate !== 0);

const localDateTimeSchema = z.iso
  .datetime({ local: true })
  .refine((text) => !text.endsWith('Z'))
  .refine((text) => calendarDateSchema.safeParse(getCalendarDate(text)).success);

const feedRowSchema = z.object({
  Tarih: localDateTimeSchema,
  Adi: nameSchema,
  Adres: createTextSchema(500).nullish(),
  Telefon: createTextSchema(40).nullish(),
  Bolge: nameSchema,
  BolgeAciklama: createTextSchema(2000).nullish(),
  // Contrary to the usual convention, X is the latitude.
  LokasyonX: coordinateSchema.pipe(latitudeSchema),
  LokasyonY: coordinateSchema.pipe(longitudeSchema),
});

/** Converts one element of İzmir's feed. Returns null when `element` is not a usable duty. */
export function parseFeedRow(element: unknown): PharmacyDuty | null {
  const row = feedRowSchema.safeParse(element).data;
  if (!row) return null;

  // The feed has no end time. A duty lasts until the same time on the next day.
  const dutyDate = getCalendarDate(row.Tarih);
  const startsAt = convertToInstant(dutyDate, getClockTime(row.Tarih), FEED_TIME_ZONE);
  const endsAt = convertToInstant(addDays(dutyDate, 1), getClockTime(row.Tarih), FEED_TIME_ZONE);
  if (!startsAt || !endsAt) return null;

  return {
    // EczaneId is always -1, and names are not unique.
    code: `${row.Adi} ${row.LokasyonX} ${row.LokasyonY}`,
    name: collapseWhitespace(row.Adi),
    city: FEED_CITY,
    district: collapseWhitespace(row.Bolge).replace(REGION_NUMBER_PATTERN, ''),
    address: collapseWhitespace(row.Adres ?? ''),
    phone: collapseWhitespace(row.Telefon ?? ''),
    latitude: row.LokasyonX,
    longitude: row.LokasyonY,
    note: collapseWhitespace(row.BolgeAciklama ?? ''),
    dutyDate,
    startsAt,
    endsAt,
    withdrawn: false,
  };
}
