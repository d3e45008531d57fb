import { MAX_RX_NAME_COUNT } from '@portal/contract/documents';
import { MAX_DRUG_NAME_LENGTH, searchDrugNames } from '@portal/contract/drug-names';
import Pill from 'lucide-react-native/icons/pill';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Button, IconButton } from '../../ui/button';
import { FieldFrame } from '../../ui/forms/field-frame';
import { TextBox } from '../../ui/forms/text-box';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getDrugNameIndex } from './drug-name-index';
import { appendRxName, type DocumentForm } from './use-document-form';

/** Keeps two suggestions visible above the keyboard. */
export const VISIBLE_SUGGESTIONS_HEIGHT = 2 * MIN_TOUCH_SIZE + SPACING.lg;

function SuggestionRow({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Touchable aria-label={t('documents.medicines.add', { name })} onPress={onPress}>
      <Row gap="sm" style={{ padding: SPACING.md }}>
        <Icon icon={Plus} size={20} />
        <AppText>{name}</AppText>
      </Row>
    </Touchable>
  );
}

export function RxNamesField({ control }: Pick<DocumentForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  const { field: namesField, fieldState } = useController({ control, name: 'rxNames' });
  const { field: textField } = useController({ control, name: 'typedRxName' });
  const rxNames = namesField.value;
  const typedName = textField.value.trim();
  const suggestions = searchDrugNames(getDrugNameIndex(), typedName);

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

        {suggestions.length > 0 && (
          <ListGroup>
            {suggestions.map(({ rxcui, name }) => (
              <SuggestionRow key={rxcui} name={name} onPress={() => addName(name)} />
            ))}
          </ListGroup>
        )}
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
