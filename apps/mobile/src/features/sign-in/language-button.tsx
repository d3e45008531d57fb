import type { Language } from '@portal/contract/fields';
import { getOtherLanguage, LANGUAGE_NAMES } from '@portal/contract/language-names';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { useAsyncAction } from '../../react/use-async-action';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/touchable';

/** A header button that names the other language and switches to it. */
export function LanguageButton({
  onChosen,
}: {
  onChosen: (language: Language) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language, changeLanguage } = useLanguage();
  const otherLanguage = getOtherLanguage(language);

  const switchLanguage = useAsyncAction(async () => {
    await changeLanguage(otherLanguage);
    onChosen(otherLanguage);
  });

  return (
    <Touchable accessibilityHint={t('signIn.languageHint')} onPress={() => switchLanguage.start()}>
      <Row gap="sm">
        <Icon icon={Globe} color="onHeader" size={20} />
        <AppText variant="captionStrong" color="onHeader">
          {LANGUAGE_NAMES[otherLanguage]}
        </AppText>
      </Row>
    </Touchable>
  );
}
