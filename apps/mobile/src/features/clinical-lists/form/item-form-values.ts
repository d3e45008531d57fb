import { findAllergyStatementType } from '@portal/contract/allergy-statements';
import {
  clinicalDetailsSchema,
  type ClinicalDetails,
  type ClinicalItem,
} from '@portal/contract/clinical-lists';
import { USER_STATUSES_BY_KIND, type ClinicalKind } from '@portal/contract/clinical-status';
import { hasOrderedDates, partialDateSchema } from '@portal/contract/partial-dates';
import { z } from 'zod';

const optionalDateSchema = z
  .string()
  .nullable()
  .transform((date) => date || null)
  .pipe(partialDateSchema.nullable());

export function createItemFormSchema(
  kind: ClinicalKind,
): z.ZodType<ClinicalDetails, ClinicalDetails> {
  return clinicalDetailsSchema
    .extend({ startDate: optionalDateSchema, endDate: optionalDateSchema })
    .refine(hasOrderedDates, { path: ['endDate'] })
    .refine(({ name }) => kind !== 'allergy' || !findAllergyStatementType(name), {
      path: ['name'],
    });
}

export function getInitialValues(kind: ClinicalKind, item?: ClinicalItem): ClinicalDetails {
  return {
    name: item?.name ?? '',
    status: item?.status ?? USER_STATUSES_BY_KIND[kind][0],
    startDate: item?.startDate ?? null,
    endDate: item?.endDate ?? null,
    dosage: item?.dosage ?? '',
    reaction: item?.reaction ?? '',
    isSevere: item?.isSevere ?? false,
    note: item?.note ?? '',
  };
}
