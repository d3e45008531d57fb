import 'dayjs/locale/tr';
import { DatesProvider } from '@mantine/dates';
import { useLocalStorage } from '@mantine/hooks';
import type { Language } from '@portal/contract/fields';
import { createContext, use, useEffect, type ReactNode } from 'react';
import type { MessageTable } from './define-messages.ts';

interface LanguageState {
  language: Language;
  setLanguage: (language: Language) => void;
}

const LanguageContext = createContext<LanguageState | null>(null);

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const [language, setLanguage] = useLocalStorage<Language>({
    key: 'console-language',
    defaultValue: navigator.language.startsWith('tr') ? 'tr' : 'en',
    getInitialValueInEffect: false,
  });

  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <LanguageContext value={{ language, setLanguage }}>
      <DatesProvider settings={{ locale: language }}>{children}</DatesProvider>
    </LanguageContext>
  );
}

export function useLanguage(): LanguageState {
  const state = use(LanguageContext);
  if (!state) throw new Error('useLanguage requires a LanguageProvider');
  return state;
}

export function useMessages<Messages>(table: MessageTable<Messages>): Messages {
  return table[useLanguage().language];
}
