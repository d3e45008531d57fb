import type { ItemContent } from '../hospital-item-repository.ts';
import type { Immunization } from './clinical-schemas.ts';
import {
  buildNote,
  ENTERED_IN_ERROR,
  NEGATED_RESOURCE,
  readName,
  readPartialDate,
  STATUS_RANKS,
  type ConversionContext,
  type ConvertedResource,
} from './resource-conversion.ts';

export function convertImmunization(
  context: ConversionContext,
  immunization: Immunization,
): ConvertedResource {
  const { status, isSubpotent = false, subpotentReason } = immunization;

  if (status === 'entered-in-error') return ENTERED_IN_ERROR;
  if (status === 'not-done') return NEGATED_RESOURCE;

  const content: ItemContent = {
    kind: 'immunization',
    ...readName(context, 'vaccineCode', immunization.vaccineCode),
    status,
    startDate: readPartialDate(context, immunization.occurrenceDateTime),
    dateText: immunization.occurrenceString,
    isSubpotent: isSubpotent || subpotentReason.length > 0,
    note: buildNote([], immunization.note),
  };
  return { statusRank: STATUS_RANKS.ended, content };
}
