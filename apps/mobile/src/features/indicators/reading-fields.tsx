import type { MeasuredType } from '@portal/contract/indicator-rules';
import { listUnits } from '@portal/contract/indicator-units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../ui/choices';
import { TextField } from '../../ui/forms/text-field';
import { TileGrid } from '../../ui/tile-grid';
import { getNumberFieldProps } from './number-field-props';
import type { EntryForm } from './use-entry-form';
import { useReadingFormat } from './use-reading-format';

interface ReadingFieldsProps {
  type: MeasuredType;
  form: EntryForm;
  onTypingChange: (isTyping: boolean) => void;
}

/** The number fields of an entry, with the unit switch where the type has two units. */
export function ReadingFields({
  type,
  form: { control, setFocus, unit, selectUnit },
  onTypingChange,
}: ReadingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatUnit } = useReadingFormat();
  const typeName = t(`indicators.types.${type}`);

  const fieldProps = {
    control,
    ...getNumberFieldProps(type),
    onChange: () => onTypingChange(true),
    onBlur: () => onTypingChange(false),
  };

  const unitOptions = listUnits(type).map((value) => ({
    value,
    label: value === 'in' ? 'ft, in' : value,
  }));
  const unitSwitch = unitOptions.length > 1 && (
    <ChipGroup options={unitOptions} value={unit} onChange={selectUnit} />
  );

  if (type === 'bloodPressure') {
    return (
      <TileGrid>
        <TextField
          {...fieldProps}
          name="value"
          label={`${t('indicators.systolic')} (${unit})`}
          hint={t('indicators.form.systolicHint')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('diastolic')}
        />
        <TextField
          {...fieldProps}
          name="diastolic"
          label={`${t('indicators.diastolic')} (${unit})`}
          hint={t('indicators.form.diastolicHint')}
        />
      </TileGrid>
    );
  }

  if (type === 'steps')
    return (
      <TextField
        {...fieldProps}
        name="value"
        label={typeName}
        hint={t('indicators.form.stepsHint')}
      />
    );

  return (
    <>
      <TextField
        {...fieldProps}
        name="value"
        label={`${typeName} (${unit === 'in' ? 'ft' : formatUnit(type, unit)})`}
        accessory={unitSwitch}
      />
      {unit === 'in' && <TextField {...fieldProps} name="inches" label={`${typeName} (in)`} />}
    </>
  );
}
