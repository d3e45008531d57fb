import { z } from 'zod';
import {
  codeSchema,
  createRequiredTextSchema,
  createTextSchema,
  decimalAmountSchema,
  emailSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  phoneSchema,
} from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { currencySchema, minorUnitsSchema } from './money.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';

export const namedReferenceSchema = z.object({ id: idSchema, name: z.string() });

export const hospitalSchema = namedReferenceSchema.extend({
  city: z.string(),
  district: z.string(),
  address: z.string(),
  latitude: z.number(),
  longitude: z.number(),
  phone: z.string(),
  // The default applies to an appointment that version 1 cached.
  formattedPhone: z
    .string()
    .nullable()
    .default(null)
    .describe('Grouped for reading. When null, show phone.'),
});
export type Hospital = z.infer<typeof hospitalSchema>;

export function formatHospitalPhone({ phone, formattedPhone }: Hospital): string {
  return formattedPhone ?? phone;
}

const unitSchema = namedReferenceSchema.extend({
  description: z.string(),
  hospital: namedReferenceSchema,
});
export type Unit = z.infer<typeof unitSchema>;

export const appointmentUnitSchema = namedReferenceSchema.extend({
  code: z.string(),
  preparation: z.string(),
  location: z.string(),
});
export type AppointmentUnit = z.infer<typeof appointmentUnitSchema>;

export const doctorReferenceSchema = namedReferenceSchema.extend({
  title: z.string(),
  photoUrl: z.string().nullable(),
});

export const bookableDoctorSchema = doctorReferenceSchema.extend({
  fee: minorUnitsSchema.nullable(),
  currency: z.string().nullable(),
  isActive: z.boolean().describe('False when the doctor, the unit or the hospital is not active.'),
});

export const doctorSchema = bookableDoctorSchema.extend({
  biography: z.string(),
  languages: z.array(z.string()),
  videoEnabled: z.boolean(),
  unit: namedReferenceSchema,
  hospital: namedReferenceSchema,
});
export type Doctor = z.infer<typeof doctorSchema>;

export function formatDoctorName(doctor: { title: string; name: string }): string {
  return `${doctor.title} ${doctor.name}`;
}

const searchQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
});
export type HospitalQuery = z.output<typeof searchQuerySchema>;

const unitQuerySchema = searchQuerySchema.extend({ hospitalId: idSchema.optional() });
export type UnitQuery = z.output<typeof unitQuerySchema>;

export const unitFilterSchema = z.object({
  unitId: idSchema.optional(),
  videoUnitName: nameSchema
    .optional()
    .describe('Selects the video-enabled doctors of every unit with this name.'),
});

const doctorQuerySchema = searchQuerySchema.extend(unitFilterSchema.shape);
export type DoctorQuery = z.output<typeof doctorQuerySchema>;

const activeSchema = z
  .boolean()
  .optional()
  .describe('False hides the record and ends its booking. The default is true.');

const hospitalImportSchema = z.object({
  code: codeSchema,
  name: nameSchema,
  city: nameSchema,
  district: nameSchema,
  address: createRequiredTextSchema(500),
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  phone: phoneSchema,
  active: activeSchema,
});
export type HospitalImport = z.output<typeof hospitalImportSchema>;

export const DEFAULT_REPLY_DAYS = 2;

const unitImportSchema = z.object({
  code: codeSchema,
  hospitalCode: codeSchema,
  name: nameSchema,
  description: createTextSchema(5000),
  preparation: createTextSchema(2000).optional().describe('How to prepare for an appointment.'),
  location: createTextSchema(200).optional().describe('Inside the hospital: Block B, floor 2.'),
  active: activeSchema,
  turkishPreparation: createTextSchema(2000).optional(),
  turkishLocation: createTextSchema(200).optional(),
  turkishName: nameSchema.optional(),
  turkishDescription: createTextSchema(5000).optional(),
  confidential: z
    .boolean()
    .optional()
    .describe("Limits the unit's visits and appointments to the patient's own account."),
  acceptsQuestions: z
    .boolean()
    .optional()
    .describe('Lets patients who were seen in the last year send questions and renewal requests.'),
  replyDays: z
    .int()
    .min(1)
    .max(30)
    .optional()
    .describe(`The usual reply time in working days. The default is ${DEFAULT_REPLY_DAYS}.`),
});
export type UnitImport = z.output<typeof unitImportSchema>;

const languageCodeSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z]{2}$/, 'Expected an ISO 639-1 code such as tr');

const doctorImportSchema = z
  .object({
    code: codeSchema,
    unitCode: codeSchema,
    name: nameSchema,
    title: createRequiredTextSchema(100),
    biography: createTextSchema(5000),
    turkishBiography: createTextSchema(5000).optional(),
    languages: z.array(languageCodeSchema).min(1).max(20),
    videoEnabled: z.boolean(),
    photoUrl: createTextSchema(2000)
      .check(z.url({ protocol: /^https$/, error: 'Expected an https URL' }))
      .optional(),
    email: emailSchema
      .optional()
      .describe("The doctor's sign-in address for the console. Patients never see it."),
    fee: decimalAmountSchema
      .optional()
      .describe('Shown to the patient. The app does not charge it.'),
    currency: currencySchema.optional(),
    active: activeSchema,
  })
  .refine(({ fee, currency }) => fee === undefined || currency !== undefined, {
    path: ['currency'],
    error: 'Expected a currency for fee',
  });
export type DoctorImport = z.output<typeof doctorImportSchema>;

export const directoryRoutes = {
  listHospitals: defineRoute({
    method: 'GET',
    path: '/v1/hospitals',
    summary: 'List hospitals by name',
    access: 'session',
    query: searchQuerySchema,
    response: createPageSchema(hospitalSchema),
  }),
  getHospital: defineRoute({
    method: 'GET',
    path: '/v1/hospitals/:hospitalId',
    summary: 'Read a hospital',
    access: 'session',
    params: z.object({ hospitalId: idSchema }),
    response: hospitalSchema,
  }),
  listUnits: defineRoute({
    method: 'GET',
    path: '/v1/units',
    summary: 'List medical units by name',
    access: 'session',
    query: unitQuerySchema,
    response: createPageSchema(unitSchema),
  }),
  getUnit: defineRoute({
    method: 'GET',
    path: '/v1/units/:unitId',
    summary: 'Read a medical unit',
    access: 'session',
    params: z.object({ unitId: idSchema }),
    response: unitSchema,
  }),
  listVideoUnits: defineRoute({
    method: 'GET',
    path: '/v1/video-units',
    summary: 'List the distinct names of units that have a video-enabled doctor',
    access: 'session',
    response: createPageSchema(z.object({ name: z.string() })),
  }),
  listDoctors: defineRoute({
    method: 'GET',
    path: '/v1/doctors',
    summary: 'List doctors by name; a search also matches their unit and languages',
    access: 'session',
    query: doctorQuerySchema,
    response: createPageSchema(doctorSchema),
  }),
  getDoctor: defineRoute({
    method: 'GET',
    path: '/v1/doctors/:doctorId',
    summary: 'Read a doctor',
    access: 'session',
    params: z.object({ doctorId: idSchema }),
    response: doctorSchema,
  }),
  importHospitals: defineImportRoute({
    collection: 'hospitals',
    summary: 'Create or update hospitals by code',
    itemSchema: hospitalImportSchema,
    keyFields: ['code'],
  }),
  importUnits: defineImportRoute({
    collection: 'units',
    summary: 'Create or update medical units by code',
    itemSchema: unitImportSchema,
    keyFields: ['code'],
  }),
  importDoctors: defineImportRoute({
    collection: 'doctors',
    summary: 'Create or update doctors by code',
    itemSchema: doctorImportSchema,
    keyFields: ['code'],
  }),
};
