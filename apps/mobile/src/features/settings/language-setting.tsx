import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { useLanguage } from '../../i18n/language-provider';
import { ChipGroup } from '../../ui/choices';
import { Column } from '../../ui/layout';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { SPACING } from '../../ui/theme';
import { useSaveLanguage } from '../account/account-queries';

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const saveLanguage = useSaveLanguage();

  return (
    <ListGroup>
      <Column>
        <ListRow
          icon={Languages}
          tone="teal"
          title={t('settings.language')}
          subtitle={t('settings.languageHint')}
        />
        <Column gap="sm" style={styles.choices}>
          <ChipGroup options={LANGUAGE_OPTIONS} value={language} onChange={saveLanguage.start} />
          <ErrorNotice error={saveLanguage.error} />
        </Column>
      </Column>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
