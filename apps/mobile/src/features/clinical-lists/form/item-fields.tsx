import { MAX_CLINICAL_TEXT_LENGTH, type ClinicalDetails } from '@portal/contract/clinical-lists';
import { USER_STATUSES_BY_KIND, type ClinicalKind } from '@portal/contract/clinical-status';
import { MAX_DRUG_NAME_LENGTH } from '@portal/contract/drug-names';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../ui/forms/choice-field';
import { DatePartsField } from '../../../ui/forms/date-parts-field';
import { TextField } from '../../../ui/forms/text-field';
import { Column } from '../../../ui/layout';
import { ListGroup, SwitchRow } from '../../../ui/list-row';
import { DrugSuggestions } from '../../documents/drug-suggestions';

interface ItemFieldsProps {
  control: Control<ClinicalDetails, unknown, ClinicalDetails>;
  kind: ClinicalKind;
}

type OptionalField = 'dosage' | 'reaction' | 'startDate' | 'givenDate' | 'endDate' | 'note';

function NameField({ control, kind }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'name' });
  const [acceptedName, setAcceptedName] = useState(field.value);
  const canNameDrug = kind === 'medication' || kind === 'allergy';

  function selectName(name: string): void {
    field.onChange(name);
    setAcceptedName(name);
  }

  return (
    <Column gap="sm">
      <TextField
        control={control}
        name="name"
        label={t(`clinicalLists.fields.names.${kind}`)}
        errorMessage={t(
          `clinicalLists.fields.${field.value.trim() ? 'statementError' : 'nameError'}`,
        )}
        maxLength={MAX_DRUG_NAME_LENGTH}
        autoCorrect={!canNameDrug}
        returnKeyType="done"
        onSubmitEditing={() => setAcceptedName(field.value)}
      />
      {canNameDrug && field.value !== acceptedName && (
        <DrugSuggestions typedName={field.value} onSelect={selectName} />
      )}
    </Column>
  );
}

function SeverityField({ control }: Pick<ItemFieldsProps, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'isSevere' }).field;

  return (
    <ListGroup>
      <SwitchRow title={t('clinicalLists.fields.isSevere')} value={value} onChange={onChange} />
    </ListGroup>
  );
}

export function ItemFields({ control, kind }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const textProps = { control, multiline: true, maxLength: MAX_CLINICAL_TEXT_LENGTH };

  function getOptionalLabel(field: OptionalField): string {
    return t('clinicalLists.fields.optional', { label: t(`clinicalLists.fields.${field}`) });
  }

  return (
    <>
      <NameField control={control} kind={kind} />
      {kind === 'medication' && (
        <TextField
          {...textProps}
          name="dosage"
          label={getOptionalLabel('dosage')}
          hint={t('clinicalLists.fields.dosageHint')}
        />
      )}
      {kind === 'allergy' && (
        <>
          <TextField {...textProps} name="reaction" label={getOptionalLabel('reaction')} />
          <SeverityField control={control} />
        </>
      )}
      {(kind === 'allergy' || kind === 'condition') && (
        <ChoiceField
          control={control}
          name="status"
          label={t('clinicalLists.fields.status')}
          options={USER_STATUSES_BY_KIND[kind].map((value) => ({
            value,
            label: t(`clinicalLists.statuses.${value}`),
          }))}
        />
      )}
      <DatePartsField
        control={control}
        name="startDate"
        label={getOptionalLabel(kind === 'immunization' ? 'givenDate' : 'startDate')}
        hint={t('clinicalLists.fields.startDateHint')}
        errorMessage={t('clinicalLists.fields.startDateError')}
      />
      {kind === 'medication' && (
        <DatePartsField
          control={control}
          name="endDate"
          label={getOptionalLabel('endDate')}
          errorMessage={t('clinicalLists.fields.endDateError')}
        />
      )}
      <TextField {...textProps} name="note" label={getOptionalLabel('note')} />
    </>
  );
}
