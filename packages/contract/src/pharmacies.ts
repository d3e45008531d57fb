import { z } from 'zod';
import {
  calendarDateSchema,
  clockTimeSchema,
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
} from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { createPageSchema } from './pagination.ts';
import { defineRoute } from './route.ts';

/** The hospital time at which one duty day ends and the next begins. */
export const DUTY_DAY_START_TIME = '08:00';

export const MAX_PHARMACY_RESULT_COUNT = 200;

const MAX_NEARBY_DISTANCE_METERS = 50_000;

const pharmacySchema = z.object({
  id: idSchema,
  name: z.string(),
  address: z.string(),
  district: z.string(),
  city: z.string(),
  phone: z.string().describe('Empty when the feed gives no number.'),
  formattedPhone: z.string().describe('Grouped for reading.'),
  latitude: z.number(),
  longitude: z.number(),
  distanceMeters: z.number().nullable().describe('Straight line. Null in a search by area.'),
  startsAt: z.string(),
  endsAt: z.string(),
  note: z.string().nullable().describe('Free text that may shorten the duty hours.'),
  updatedAt: z.string().describe('When the back office or the feed last sent this duty.'),
});
export type Pharmacy = z.infer<typeof pharmacySchema>;

const PHARMACY_GROUPS = ['open', 'later', 'distant'] as const;

/** By day, the only open duties can be in other cities, which must not precede the user's own. */
export function getPharmacyGroup(
  { distanceMeters, startsAt }: Pharmacy,
  now: Date,
): (typeof PHARMACY_GROUPS)[number] {
  if ((distanceMeters ?? 0) > MAX_NEARBY_DISTANCE_METERS) return 'distant';
  return Date.parse(startsAt) > now.getTime() ? 'later' : 'open';
}

/** Sorts by group and then by distance. Pharmacies without a distance keep their order in a group. */
export function sortPharmacies(pharmacies: Pharmacy[], now: Date): Pharmacy[] {
  return PHARMACY_GROUPS.flatMap((group) =>
    pharmacies
      .filter((pharmacy) => getPharmacyGroup(pharmacy, now) === group)
      .sort((first, second) => (first.distanceMeters ?? 0) - (second.distanceMeters ?? 0)),
  );
}

const pharmacyCitySchema = z.object({ city: z.string(), districts: z.array(z.string()) });
export type PharmacyCity = z.infer<typeof pharmacyCitySchema>;

const areaSchema = z.object({ city: nameSchema, district: nameSchema.optional() });
export type PharmacyArea = z.output<typeof areaSchema>;

const pharmacySearchSchema = z.union(
  [z.object({ latitude: latitudeSchema, longitude: longitudeSchema }), areaSchema],
  'Expected latitude and longitude, or city with an optional district',
);
export type PharmacySearch = z.output<typeof pharmacySearchSchema>;

const pharmacyImportSchema = z.object({
  code: codeSchema,
  dutyDate: calendarDateSchema,
  name: nameSchema,
  city: nameSchema,
  district: nameSchema,
  address: createRequiredTextSchema(500),
  phone: phoneSchema,
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  startTime: clockTimeSchema.default(DUTY_DAY_START_TIME),
  endTime: clockTimeSchema
    .default(DUTY_DAY_START_TIME)
    .describe('On the day after dutyDate, unless it is later than startTime.'),
  note: createTextSchema(500).optional(),
  withdrawn: z.boolean().default(false),
});
export type PharmacyImport = z.output<typeof pharmacyImportSchema>;

export const pharmacyRoutes = {
  // POST keeps the user's position out of URLs, which proxies log.
  searchPharmacies: defineRoute({
    method: 'POST',
    path: '/v1/pharmacies/search',
    summary: `List up to ${MAX_PHARMACY_RESULT_COUNT} on-duty pharmacies nearby or in an area, open ones first`,
    access: 'session',
    body: pharmacySearchSchema,
    response: createPageSchema(pharmacySchema),
  }),
  listPharmacyCities: defineRoute({
    method: 'GET',
    path: '/v1/pharmacies/cities',
    summary: 'List the cities and districts that have an on-duty pharmacy',
    access: 'session',
    response: createPageSchema(pharmacyCitySchema),
  }),
  importPharmacies: defineImportRoute({
    collection: 'pharmacies',
    summary: 'Create, update or withdraw pharmacy duties by code and dutyDate',
    itemSchema: pharmacyImportSchema,
    keyFields: ['code', 'dutyDate'],
  }),
};
