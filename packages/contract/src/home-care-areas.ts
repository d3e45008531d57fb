import { z } from 'zod';
import { createRequiredTextSchema } from './fields.ts';
import { defineImportRoute } from './import-route.ts';
import { normalizeSearchText } from './search-text.ts';

const areaNameSchema = createRequiredTextSchema(60);

export const homeCareAreaSchema = z.object({ city: z.string(), district: z.string() });
export type HomeCareArea = z.infer<typeof homeCareAreaSchema>;

const areaImportSchema = z.object({
  city: areaNameSchema,
  district: areaNameSchema,
  withdrawn: z.boolean().optional().describe('True removes the area. The default is false.'),
});
export type AreaImport = z.output<typeof areaImportSchema>;

// The Turkish words for province and district, as in "İstanbul ili, Kadıköy ilçesi".
const AREA_LABEL_PATTERN = /\b(?:il|ili|ilce|ilcesi)\b/g;
const SEPARATOR_PATTERN = /(?:[\s,./\\|;:()'"_–—-]|\d{4,})+/g;

/** Leaves one space around each word, in place of area labels, punctuation and postal codes. */
function separateWords(text: string): string {
  return ` ${normalizeSearchText(text)} `
    .replace(AREA_LABEL_PATTERN, ' ')
    .replace(SEPARATOR_PATTERN, ' ');
}

/**
 * Returns the area whose district and city are adjacent in `address`, in either order. Either name
 * alone proves nothing, because streets are named after cities and districts.
 */
function findAddressArea(address: string, areas: HomeCareArea[]): HomeCareArea | undefined {
  const words = separateWords(address);

  return areas.find(({ city, district }) =>
    [`${district} ${city}`, `${city} ${district}`].some((name) =>
      words.includes(separateWords(name)),
    ),
  );
}

/** A hospital without `areas` visits every address. */
export function isServedAddress(address: string, areas: HomeCareArea[]): boolean {
  return areas.length === 0 || findAddressArea(address, areas) !== undefined;
}

/** Appends the names of `area` that `address` lacks at its end. */
export function completeAddress(address: string, area: HomeCareArea): string {
  if (findAddressArea(address, [area])) return address;

  const hasDistrict = separateWords(address).endsWith(separateWords(area.district));
  return hasDistrict ? `${address}, ${area.city}` : `${address}, ${area.district}, ${area.city}`;
}

export const homeCareAreaRoutes = {
  importHomeCareAreas: defineImportRoute({
    collection: 'home-care-areas',
    summary: 'Add or withdraw the districts in which home care is offered',
    itemSchema: areaImportSchema,
    keyFields: ['city', 'district'],
  }),
};
