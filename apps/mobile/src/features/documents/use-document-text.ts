import { getDocumentTitle, type DocumentDetails } from '@portal/contract/documents';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters';
import { useSelectedProfile } from '../../session/profile-context';

interface DocumentText {
  title: string;
  /** The date, after the category unless that is the title. It omits the year. */
  subtitle: string;
  /** Names the patient and the document, for a confirmation dialog. */
  description: string;
}

export function useDocumentText(details: DocumentDetails): DocumentText {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { name } = useSelectedProfile();
  const { category, date, facility } = details;

  const categoryName = t(`documents.categories.${category}`);
  const title = getDocumentTitle(details, categoryName);
  const dayAndMonth = formatDate(date, 'withoutYear');

  return {
    title,
    subtitle: title === categoryName ? dayAndMonth : `${categoryName} · ${dayAndMonth}`,
    description: [name, `${title}, ${formatDate(date)}`, facility].join('\n'),
  };
}
