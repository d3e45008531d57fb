import type { LineItem } from '@portal/contract/home-care-catalogue';
import { sql, type RawBuilder } from 'kysely';
import { buildLocalizedText, type LanguageExpression } from '../../database/localized-text.ts';

/**
 * A line item is a copy, so the catalogue's translation applies only while the catalogue still has
 * the copied text. `element` is the alias of a line item or of one of its tests.
 */
function buildLocalizedField(
  element: 'item' | 'test',
  field: 'name' | 'description',
  language: LanguageExpression,
): RawBuilder<string> {
  const copy = sql.id(element);

  return sql`coalesce((
    select ${buildLocalizedText('catalogue', field, language)} from catalogue_items as catalogue
    where catalogue.code = ${copy} ->> 'code' and catalogue.name = ${copy} ->> 'name'
      and ${sql.id('catalogue', field)} = ${copy} ->> ${sql.lit(field)}
    limit 1
  ), ${copy} ->> ${sql.lit(field)})`;
}

/** The `items` of a row of `home_care_requests`. */
export function buildLineItems(language: LanguageExpression): RawBuilder<LineItem[]> {
  const tests = sql`to_jsonb(array(
    select test || jsonb_build_object('name', ${buildLocalizedField('test', 'name', language)})
    from jsonb_array_elements(item -> 'tests') as test
  ))`;

  return sql`to_jsonb(array(
    select item || jsonb_build_object(
      'name', ${buildLocalizedField('item', 'name', language)},
      'description', ${buildLocalizedField('item', 'description', language)},
      'tests', ${tests}
    )
    from jsonb_array_elements(home_care_requests.items) as item
  ))`;
}

export function buildLineItemNames(language: LanguageExpression): RawBuilder<string[]> {
  return sql`array(
    select ${buildLocalizedField('item', 'name', language)}
    from jsonb_array_elements(home_care_requests.items) as item
  )`;
}
