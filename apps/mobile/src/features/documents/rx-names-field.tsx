import { MAX_RX_NAME_COUNT } from '@portal/contract/documents';
import { MAX_DRUG_NAME_LENGTH } from '@portal/contract/drug-names';
import Pill from 'lucide-react-native/icons/pill';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button';
import { FieldFrame } from '../../ui/forms/field-frame';
import { TextBox } from '../../ui/forms/text-box';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { DrugSuggestions } from './drug-suggestions';
import { appendRxName, type DocumentForm } from './use-document-form';

export function RxNamesField({ control }: Pick<DocumentForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { field: namesField, fieldState } = useController({ control, name: 'rxNames' });
  const { field: textField } = useController({ control, name: 'typedRxName' });
  const rxNames = namesField.value;
  const typedName = textField.value.trim();

  function addName(name: string): void {
    namesField.onChange(appendRxName(rxNames, name));
    textField.onChange('');
  }

  function removeName(name: string): void {
    namesField.onChange(rxNames.filter((otherName) => otherName !== name));
  }

  return (
    <FieldFrame
      label={t('documents.medicines.optionalLabel')}
      hint={t('documents.medicines.hint')}
      error={fieldState.error && t('documents.medicines.error', { maxCount: MAX_RX_NAME_COUNT })}
    >
      <Column gap="sm">
        {rxNames.length > 0 && (
          <ListGroup>
            {rxNames.map((name) => (
              <ListRow
                key={name}
                title={name}
                leading={<Icon icon={Pill} size={20} />}
                trailing={
                  <IconButton
                    icon={X}
                    label={t('documents.medicines.remove', { name })}
                    onPress={() => removeName(name)}
                  />
                }
              />
            ))}
          </ListGroup>
        )}

        <TextBox
          aria-label={t('documents.medicines.input')}
          placeholder={t('documents.medicines.input')}
          value={textField.value}
          onChangeText={textField.onChange}
          onSubmitEditing={() => addName(typedName)}
          maxLength={MAX_DRUG_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />

        <DrugSuggestions typedName={typedName} onSelect={addName} />
        {typedName !== '' && (
          <Button
            variant="secondary"
            label={t('documents.medicines.addAsTyped', { name: typedName })}
            onPress={() => addName(typedName)}
          />
        )}
      </Column>
    </FieldFrame>
  );
}
