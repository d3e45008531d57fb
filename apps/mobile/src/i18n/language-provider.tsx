import { languageSchema, type Language } from '@portal/contract/fields';
import { createInstance, type i18n as I18n } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { useDependencies, type PortalDependencies } from '../ports/portal-dependencies';
import { getMessages, type Messages } from './message-catalogue';
import { installPluralRules } from './plural-rules';

declare module 'i18next' {
  interface CustomTypeOptions {
    enableSelector: false;
    resources: { translation: Messages };
  }
}

const LANGUAGE_KEY = 'language';

function parseLanguage(languageCode: string | null): Language {
  return languageSchema.catch('en').parse(languageCode);
}

async function createI18n({
  keyValueStorage,
  deviceLanguageCode,
}: PortalDependencies): Promise<I18n> {
  const storedLanguageCode = await keyValueStorage.getItem(LANGUAGE_KEY).catch(() => null);

  installPluralRules();
  const i18n = createInstance();
  await i18n.init({
    lng: parseLanguage(storedLanguageCode ?? deviceLanguageCode),
    resources: { en: { translation: getMessages('en') }, tr: { translation: getMessages('tr') } },
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
    // Keys are type-checked, so a missing one names a status or type that is newer than this app.
    parseMissingKeyHandler: (): string => i18n.t('common.unknownValue'),
  });
  return i18n;
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const dependencies = useDependencies();
  const [i18n, setI18n] = useState<I18n>();

  useEffect(() => {
    void createI18n(dependencies).then(setI18n);
  }, [dependencies]);

  return i18n && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function useLanguage(): {
  language: Language;
  changeLanguage: (language: Language) => Promise<void>;
} {
  const { keyValueStorage } = useDependencies();
  const { i18n } = useTranslation();

  return {
    language: parseLanguage(i18n.language),
    changeLanguage: async (language) => {
      await keyValueStorage.setItem(LANGUAGE_KEY, language);

      // i18next renders every translated component again, even for the same language.
      if (language !== i18n.language) await i18n.changeLanguage(language);
    },
  };
}
