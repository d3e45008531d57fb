import { z } from 'zod';
import type { ImportRouteDefinition } from './import-route.ts';

/** The part of a field's JSON Schema that decides how its cells are read. */
export interface CellSchema {
  type?: string;
  format?: string;
  contentEncoding?: string;
  enum?: string[];
}

export interface ImportField {
  field: string;
  isKey: boolean;
  /** Whether a new record needs the field. */
  isRequired: boolean;
  schema: CellSchema;
}

// Converting the schema is much of the work of a small import.
const fieldsByRoute = new Map<ImportRouteDefinition, ImportField[]>();

function readImportFields({ itemSchema, keyFields }: ImportRouteDefinition): ImportField[] {
  const { properties = {}, required = [] } = z.toJSONSchema(itemSchema, { io: 'input' });

  return Object.entries(properties).map(([field, schema]) => ({
    field,
    isKey: keyFields.includes(field),
    isRequired: required.includes(field),
    schema: schema as CellSchema,
  }));
}

export function listImportFields(route: ImportRouteDefinition): ImportField[] {
  const fields = fieldsByRoute.get(route) ?? readImportFields(route);
  fieldsByRoute.set(route, fields);
  return fields;
}
