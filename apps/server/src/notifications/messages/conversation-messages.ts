import type { Language } from '@portal/contract/fields';
import type {
  ConversationParameters,
  NotificationText,
  Recipient,
  SubjectDetails,
} from '../notification-types.ts';

const MESSAGES: Record<
  Language,
  Record<'replyTitle' | 'closureTitle' | 'lockScreenBody', string>
> = {
  en: {
    replyTitle: 'The hospital replied to your message',
    closureTitle: 'The hospital closed your conversation',
    lockScreenBody: 'Open the app to see it.',
  },
  tr: {
    replyTitle: 'Hastane mesajınızı yanıtladı',
    closureTitle: 'Hastane yazışmanızı kapattı',
    lockScreenBody: 'Görmek için uygulamayı açın.',
  },
};

export function composeConversationText(
  { language, patientName }: Recipient,
  { unitName }: SubjectDetails['conversation'],
  { isClosure }: ConversationParameters,
): NotificationText {
  const { replyTitle, closureTitle, lockScreenBody } = MESSAGES[language];

  return {
    title: isClosure ? closureTitle : replyTitle,
    body: [patientName, unitName].join('\n'),
    lockScreenBody,
  };
}
