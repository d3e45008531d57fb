import { z } from 'zod';
import { defineRoute } from './route.ts';

export const unitPreferencesSchema = z.object({
  glucose: z.enum(['mg/dL', 'mmol/L']),
  weight: z.enum(['kg', 'lb']),
  height: z.enum(['cm', 'in']).describe('`in` is typed and shown as feet and inches.'),
  temperature: z.enum(['°C', '°F']),
});
export type UnitPreferences = z.infer<typeof unitPreferencesSchema>;

const unitChangesSchema = unitPreferencesSchema.partial();
export type UnitChanges = z.infer<typeof unitChangesSchema>;

export const DEFAULT_UNIT_PREFERENCES: UnitPreferences = {
  glucose: 'mg/dL',
  weight: 'kg',
  height: 'cm',
  temperature: '°C',
};

export const unitPreferenceRoutes = {
  getUnitPreferences: defineRoute({
    method: 'GET',
    path: '/v1/account/units',
    summary: 'Read the units in which the app takes and shows indicators',
    access: 'session',
    response: unitPreferencesSchema,
  }),
  updateUnitPreferences: defineRoute({
    method: 'PATCH',
    path: '/v1/account/units',
    summary: "Change the given units and keep the others; the API's own units never change",
    access: 'session',
    body: unitChangesSchema,
    response: unitPreferencesSchema,
  }),
};
