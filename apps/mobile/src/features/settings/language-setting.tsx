import { languageSchema, type Language } from '@portal/contract/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../i18n/language-names';
import { useLanguage } from '../../i18n/language-provider';
import { Card } from '../../ui/card';
import { ChipGroup, type ChoiceOption } from '../../ui/choices';
import { FieldFrame } from '../../ui/forms/field-frame';
import { ErrorNotice } from '../../ui/notice';
import { useSaveLanguage } from '../account/account-queries';

const LANGUAGE_OPTIONS: ChoiceOption<Language>[] = languageSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageSetting(): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const saveLanguage = useSaveLanguage();

  return (
    <Card>
      <FieldFrame label={t('settings.language')} hint={t('settings.languageHint')}>
        <ChipGroup options={LANGUAGE_OPTIONS} value={language} onChange={saveLanguage.start} />
      </FieldFrame>
      <ErrorNotice error={saveLanguage.error} />
    </Card>
  );
}
