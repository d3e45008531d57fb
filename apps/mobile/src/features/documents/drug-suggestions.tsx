import { searchDrugNames } from '@portal/contract/drug-names';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-row';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { getDrugNameIndex } from './drug-name-index';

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

interface DrugSuggestionsProps {
  typedName: string;
  onSelect: (name: string) => void;
}

export function DrugSuggestions({ typedName, onSelect }: DrugSuggestionsProps): ReactNode {
  const suggestions = searchDrugNames(getDrugNameIndex(), typedName);
  if (suggestions.length === 0) return null;

  return (
    <ListGroup>
      {suggestions.map(({ rxcui, name }) => (
        <SuggestionRow key={rxcui} name={name} onPress={() => onSelect(name)} />
      ))}
    </ListGroup>
  );
}
