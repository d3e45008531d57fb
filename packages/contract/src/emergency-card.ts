import { z } from 'zod';
import { allergyStatementSchema, clinicalItemSchema } from './clinical-lists.ts';
import {
  calendarDateSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
  profileParamsSchema,
} from './fields.ts';
import { defineRoute } from './route.ts';

export const bloodGroupSchema = z.enum(['A+', 'A-', 'B+', 'B-', 'AB+', 'AB-', 'O+', 'O-']);

const emergencyDetailsSchema = z.object({
  bloodGroup: bloodGroupSchema.nullable(),
  contact: z.object({ name: nameSchema, phone: phoneSchema }).nullable(),
  hasNoKnownAllergies: z.boolean().describe("The user's statement. Any allergy overrides it."),
});
export type EmergencyDetails = z.output<typeof emergencyDetailsSchema>;

const emergencyCardSchema = z.object({
  name: z.string(),
  birthDate: calendarDateSchema,
  bloodGroup: bloodGroupSchema.nullable().describe('As the user entered it.'),
  contact: z.object({ name: z.string(), phone: z.string(), formattedPhone: z.string() }).nullable(),
  allergies: z.array(clinicalItemSchema).describe('All of them, the current ones first.'),
  allergyStatement: allergyStatementSchema,
  medications: z.array(clinicalItemSchema).describe('The active and scheduled ones.'),
  conditions: z.array(clinicalItemSchema).describe('The current ones.'),
  retrievedAt: instantSchema,
});
export type EmergencyCard = z.infer<typeof emergencyCardSchema>;

export const emergencyCardRoutes = {
  getEmergencyCard: defineRoute({
    method: 'GET',
    path: '/v1/profiles/:profileId/emergency-card',
    summary: 'Read the allergies, current medicines, conditions, blood group and contact',
    access: 'profile',
    recordKind: 'emergencyCard',
    params: profileParamsSchema,
    response: emergencyCardSchema,
  }),
  updateEmergencyDetails: defineRoute({
    method: 'PATCH',
    path: '/v1/profiles/:profileId/emergency-card',
    summary: 'Change the blood group, the contact or the statement of no known allergies',
    access: 'profile',
    recordKind: 'emergencyCard',
    params: profileParamsSchema,
    body: emergencyDetailsSchema.partial(),
    response: emergencyCardSchema,
  }),
};
