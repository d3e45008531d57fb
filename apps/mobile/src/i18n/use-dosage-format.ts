import { getDosageText, type ClinicalItem } from '@portal/contract/clinical-lists';
import { useLanguage } from './language-provider';

/** Several steps get a bullet each, so that they stay apart when their lines wrap. */
export function useDosageFormat(): (item: ClinicalItem) => string {
  const { language } = useLanguage();

  return (item) => {
    const text = getDosageText(item, language);
    return text.includes('\n') ? text.replace(/^(?=.)/gm, '• ') : text;
  };
}
