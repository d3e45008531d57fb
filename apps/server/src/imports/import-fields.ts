import { z } from 'zod';
import type { CellSchema } from './parse-cell.ts';

export interface ImportField {
  field: string;
  isRequired: boolean;
  schema: CellSchema;
}

export function listImportFields(itemSchema: z.ZodObject): ImportField[] {
  const { properties = {}, required = [] } = z.toJSONSchema(itemSchema, { io: 'input' });

  return Object.entries(properties).map(([field, schema]) => ({
    field,
    isRequired: required.includes(field),
    schema: schema as CellSchema,
  }));
}
