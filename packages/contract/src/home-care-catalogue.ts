import { z } from 'zod';
import {
  codeSchema,
  createTextSchema,
  decimalAmountSchema,
  idSchema,
  nameSchema,
} from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { currencySchema, minorUnitsSchema } from './money.ts';
import { createPageSchema, pageQuerySchema } from './pagination.ts';
import { defineRoute } from './route.ts';
import { MAX_SEARCH_LENGTH } from './search-text.ts';

export const MAX_TEST_COUNT = 100;

export const serviceTypeSchema = z.enum(['doctorVisit', 'nurseVisit', 'device', 'imaging']);

const catalogueItemTypeSchema = z.enum(['labTest', 'labPackage', ...serviceTypeSchema.options]);
export type CatalogueItemType = z.infer<typeof catalogueItemTypeSchema>;

export const testCodesSchema = z.array(codeSchema).min(1).max(MAX_TEST_COUNT);

export const preparationSchema = createTextSchema(500).describe(
  'What the patient must do before the visit, such as fasting.',
);

export const namedTestSchema = z.object({ code: z.string(), name: z.string() });
export type NamedTest = z.infer<typeof namedTestSchema>;

export const catalogueItemSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  description: z.string(),
  preparation: z.string().describe("One instruction a line. A package includes its tests'."),
  price: minorUnitsSchema,
  currency: z.string(),
  tests: z.array(namedTestSchema).describe('The tests of a lab package. Empty for any other item.'),
});
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;

/** A copy of a catalogue item or a quoted item. Later catalogue changes do not affect it. */
export const lineItemSchema = catalogueItemSchema
  .pick({ name: true, description: true, price: true, tests: true })
  .extend({ code: z.string().nullable() });
export type LineItem = z.infer<typeof lineItemSchema>;

const catalogueQuerySchema = pageQuerySchema.extend({
  type: catalogueItemTypeSchema,
  search: createTextSchema(MAX_SEARCH_LENGTH).optional(),
});
export type CatalogueQuery = z.output<typeof catalogueQuerySchema>;

export const pricedItemSchema = z.object({
  code: codeSchema,
  name: nameSchema,
  price: decimalAmountSchema,
  description: createTextSchema(500).optional().describe('Shown to the patient.'),
});

const catalogueImportSchema = pricedItemSchema.extend({
  turkishName: nameSchema.optional(),
  turkishDescription: createTextSchema(500).optional(),
  preparation: preparationSchema.optional(),
  turkishPreparation: preparationSchema.optional(),
  currency: currencySchema,
  available: z.boolean().optional().describe('False stops offering the item. The default is true.'),
});
export type CatalogueImport = z.output<typeof catalogueImportSchema>;

const labPackageImportSchema = catalogueImportSchema.extend({ testCodes: testCodesSchema });
export type LabPackageImport = z.output<typeof labPackageImportSchema>;

const serviceImportSchema = catalogueImportSchema.extend({ type: serviceTypeSchema });
export type ServiceImport = z.output<typeof serviceImportSchema>;

export const homeCareCatalogueRoutes = {
  listCatalogueItems: defineRoute({
    method: 'GET',
    path: '/v1/home-care-catalogue',
    summary: 'List the available lab tests, lab packages or services of one type, by name',
    access: 'session',
    query: catalogueQuerySchema,
    response: createPageSchema(catalogueItemSchema),
  }),
  listCatalogueItemsAsBackOffice: defineRoute({
    method: 'GET',
    path: '/v1/back-office/home-care-catalogue',
    summary: 'List the available catalogue items of one type, for a quote or a follow-up',
    access: 'backOffice',
    roles: ['homeCare', 'clinician'],
    query: catalogueQuerySchema,
    response: createPageSchema(catalogueItemSchema),
  }),
  importLabTests: defineImportRoute({
    collection: 'lab-tests',
    summary: 'Create or update home care lab tests by code',
    itemSchema: catalogueImportSchema,
    keyFields: ['code'],
  }),
  importLabPackages: defineImportRoute({
    collection: 'lab-packages',
    summary: 'Create or update home care lab packages by code',
    itemSchema: labPackageImportSchema,
    keyFields: ['code'],
  }),
  importHomeCareServices: defineImportRoute({
    collection: 'home-care-services',
    summary: 'Create or update home care services by code',
    itemSchema: serviceImportSchema,
    keyFields: ['code'],
  }),
};
