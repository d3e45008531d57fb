import {
  documentCategorySchema,
  MAX_DOCUMENT_NOTE_LENGTH,
  MAX_DOCUMENT_TITLE_LENGTH,
} from '@portal/contract/documents';
import { nameSchema } from '@portal/contract/fields';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DateTimeField } from '../../ui/forms/date-time-field';
import { TextField } from '../../ui/forms/text-field';
import { RxNamesField } from './rx-names-field';
import type { DocumentForm } from './use-document-form';
import { usePhoneDate } from '../../time/use-phone-date';

export function DocumentFields({ control }: Pick<DocumentForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const today = usePhoneDate();
  const [category, rxNames, typedRxName] = useWatch({
    control,
    name: ['category', 'rxNames', 'typedRxName'],
  });
  // Medicines are saved with any category, so they stay in view until the user removes them.
  const hasMedicinesField = category === 'prescription' || rxNames.length > 0 || typedRxName !== '';

  return (
    <>
      <ChoiceField
        control={control}
        name="category"
        label={t('documents.fields.category')}
        errorMessage={t('documents.fields.categoryError')}
        options={documentCategorySchema.options.map((value) => ({
          value,
          label: t(`documents.categories.${value}`),
        }))}
      />
      {hasMedicinesField && <RxNamesField control={control} />}
      <TextField
        control={control}
        name="title"
        label={t('documents.fields.optionalTitle')}
        placeholder={t('documents.fields.titleExample')}
        errorMessage={t('documents.fields.textError', { maxLength: MAX_DOCUMENT_TITLE_LENGTH })}
        maxLength={MAX_DOCUMENT_TITLE_LENGTH}
        returnKeyType="done"
      />
      <DateTimeField
        control={control}
        name="date"
        mode="date"
        maxDate={today}
        label={t('documents.fields.date')}
        errorMessage={t('documents.fields.dateError')}
      />
      <TextField
        control={control}
        name="facility"
        label={t('documents.fields.facility')}
        errorMessage={t('documents.fields.facilityError')}
        maxLength={nameSchema.maxLength ?? undefined}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="note"
        label={t('documents.fields.optionalNote')}
        errorMessage={t('documents.fields.textError', { maxLength: MAX_DOCUMENT_NOTE_LENGTH })}
        multiline
      />
    </>
  );
}
