import type { ImportRouteDefinition } from '@portal/contract/import-route';
import { z } from 'zod';
import type { CellSchema } from './parse-cell.ts';

export interface ImportField {
  field: string;
  isKey: boolean;
  /** Whether a new record needs the field. */
  isRequired: boolean;
  schema: CellSchema;
}

export function listImportFields({ itemSchema, keyFields }: ImportRouteDefinition): ImportField[] {
  const { properties = {}, required = [] } = z.toJSONSchema(itemSchema, { io: 'input' });

  return Object.entries(properties).map(([field, schema]) => ({
    field,
    isKey: keyFields.includes(field),
    isRequired: required.includes(field),
    schema: schema as CellSchema,
  }));
}
