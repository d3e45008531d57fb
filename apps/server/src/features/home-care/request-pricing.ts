import { ApiError } from '@portal/contract/errors';
import type { HomeCareQuote, NewHomeCareRequest } from '@portal/contract/home-care';
import type {
  CatalogueItem,
  CatalogueItemType,
  LineItem,
} from '@portal/contract/home-care-catalogue';
import { convertToMinorUnits, MAX_MINOR_UNITS, sumPrices } from '@portal/contract/money';
import type { Database } from '../../database/database.ts';
import type { LanguageExpression } from '../../database/localized-text.ts';
import { findAvailableItems } from './catalogue-repository.ts';

type CatalogueRequest = Exclude<NewHomeCareRequest, { type: 'formUpload' }>;

interface Pricing {
  items: LineItem[];
  price: number;
  currency: string;
}

function buildPricing(items: LineItem[], currency: string): Pricing {
  const price = sumPrices(items);
  if (price > MAX_MINOR_UNITS) {
    throw new ApiError('invalid_request', `price=${price} exceeds ${MAX_MINOR_UNITS} minor units`);
  }
  return { items, price, currency };
}

export function getCatalogueSelection(request: CatalogueRequest): {
  itemType: CatalogueItemType;
  codes: string[];
} {
  switch (request.type) {
    case 'labPackage':
      return { itemType: 'labPackage', codes: [request.packageCode] };
    case 'customPackage':
      return { itemType: 'labTest', codes: request.testCodes };
    default:
      return { itemType: request.type, codes: [request.serviceCode] };
  }
}

/** Throws unless `codes` has at least one code, and each is an available item of `itemType`. */
export async function requireAvailableItems(
  database: Database,
  itemType: CatalogueItemType,
  codes: string[],
  language?: LanguageExpression,
): Promise<[CatalogueItem, ...CatalogueItem[]]> {
  const items = await findAvailableItems(database, itemType, codes, language);

  const [firstItem, ...otherItems] = items;
  const missingCodes = codes.filter((code) => !items.some((item) => item.code === code));
  if (!firstItem || missingCodes.length > 0) {
    throw new ApiError(
      'catalogue_item_unavailable',
      `No available item of type=${itemType} has code=${missingCodes.join(', ')}`,
    );
  }
  return [firstItem, ...otherItems];
}

export async function computeCataloguePricing(
  database: Database,
  request: CatalogueRequest,
): Promise<Pricing> {
  const { itemType, codes } = getCatalogueSelection(request);
  const catalogueItems = await requireAvailableItems(database, itemType, codes);

  const items = catalogueItems.map(({ code, name, description, price, tests }) => ({
    code,
    name,
    description,
    price,
    tests,
  }));
  return buildPricing(items, catalogueItems[0].currency);
}

export function computeQuotePricing(quote: HomeCareQuote): Pricing {
  const items = quote.items.map(({ code = null, name, description = '', price }) => ({
    code,
    name,
    description,
    price: convertToMinorUnits(price),
    tests: [],
  }));
  return buildPricing(items, quote.currency);
}
