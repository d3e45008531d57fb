import type { DocumentCategory } from '@portal/contract/documents';
import type { Language } from '@portal/contract/fields';
import { formatDate } from '../../time/hospital-time.ts';
import type {
  NotificationText,
  Recipient,
  ResultParameters,
  SubjectDetails,
} from '../notification-types.ts';

interface DocumentMessages {
  newTitle: string;
  correctedTitle: string;
  lockScreenBody: string;
  categories: Record<DocumentCategory, string>;
}

const MESSAGES: Record<Language, DocumentMessages> = {
  en: {
    newTitle: 'New document from the hospital',
    correctedTitle: 'The hospital corrected a document',
    lockScreenBody: 'Open the app to see it.',
    categories: {
      lab: 'Lab result',
      radiology: 'Radiology report',
      prescription: 'Prescription',
      exam: 'Exam report',
      other: 'Document',
    },
  },
  tr: {
    newTitle: 'Hastaneden yeni bir belge geldi',
    correctedTitle: 'Hastane bir belgeyi düzeltti',
    lockScreenBody: 'Görmek için uygulamayı açın.',
    categories: {
      lab: 'Tahlil sonucu',
      radiology: 'Radyoloji raporu',
      prescription: 'Reçete',
      exam: 'Muayene raporu',
      other: 'Belge',
    },
  },
};

export function composeDocumentText(
  { language, patientName }: Recipient,
  { category, facility, date }: SubjectDetails['document'],
  { isCorrection }: ResultParameters,
): NotificationText {
  const { newTitle, correctedTitle, lockScreenBody, categories } = MESSAGES[language];

  return {
    title: isCorrection ? correctedTitle : newTitle,
    body: [patientName, categories[category], facility, formatDate(date, language)].join('\n'),
    lockScreenBody,
  };
}
