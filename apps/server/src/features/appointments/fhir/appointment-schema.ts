import { MINUTE_MS } from '@portal/contract/durations';
import { securityMetaSchema } from '@portal/contract/fhir-bundles';
import { instantSchema } from '@portal/contract/fields';
import { MAX_SLOT_MINUTES } from '@portal/contract/slots';
import { z } from 'zod';
import type { BundleEntry } from '../../../fhir/bundle-index.ts';
import {
  conceptSchema,
  createListSchema,
  dateTimeSchema,
  longTextSchema,
  referenceSchema,
  shortTextSchema,
} from '../../../fhir/element-schemas.ts';
import { DATE_RANGE_MESSAGE, isInImportDateRange } from '../../../imports/import-date-range.ts';

const timeSchema = instantSchema.refine(isInImportDateRange, DATE_RANGE_MESSAGE).optional();

const participantSchema = z.object({
  type: createListSchema(conceptSchema),
  actor: referenceSchema.extend({ type: shortTextSchema }).default({}),
  required: shortTextSchema,
  status: shortTextSchema,
});
export type Participant = z.output<typeof participantSchema>;

function hasValidDuration({ start, end }: { start?: string; end?: string }): boolean {
  if (!start || !end) return true;

  const minutes = (Date.parse(end) - Date.parse(start)) / MINUTE_MS;
  return minutes >= 1 && minutes <= MAX_SLOT_MINUTES;
}

/** The elements of a FHIR R4 Appointment that the import reads. `comment` is for staff only. */
export const fhirAppointmentSchema = z
  .object({
    meta: securityMetaSchema.extend({ lastUpdated: dateTimeSchema }).optional(),
    status: z.enum([
      'proposed',
      'pending',
      'waitlist',
      'booked',
      'checked-in',
      'arrived',
      'fulfilled',
      'noshow',
      'cancelled',
      'entered-in-error',
    ]),
    appointmentType: conceptSchema.optional(),
    serviceType: createListSchema(conceptSchema),
    start: timeSchema,
    end: timeSchema,
    minutesDuration: z.int().min(1).max(MAX_SLOT_MINUTES).optional(),
    patientInstruction: longTextSchema,
    participant: createListSchema(participantSchema),
  })
  // A row has no end date, so it could not reveal an end on another day.
  .refine(hasValidDuration, {
    path: ['end'],
    error: `Expected end to be 1 to ${MAX_SLOT_MINUTES} minutes after start`,
  });
export type FhirAppointment = z.output<typeof fhirAppointmentSchema>;

export type AppointmentEntry = BundleEntry & FhirAppointment & { code: string };
