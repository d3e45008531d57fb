import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaEntry } from './dose-items';
import { AgendaRowLayout } from './rows/agenda-row-layout';
import { AppointmentRow } from './rows/appointment-row';
import { DoseGroupRow } from './rows/dose-group-row';
import { ConversationRow } from './rows/conversation-row';
import { DueFollowUpRow } from './rows/due-follow-up-row';
import { HomeCareRow } from './rows/home-care-row';
import { UnreadDocumentRow, UnreadLabReportRow } from './rows/unread-result-rows';
import { WaitlistRow } from './rows/waitlist-row';

export function AgendaRow({ item }: { item: AgendaEntry }): ReactNode {
  const { t } = useTranslation();

  switch (item.kind) {
    case 'appointment':
      return <AppointmentRow item={item} />;
    case 'waitlistEntry':
      return <WaitlistRow item={item} />;
    case 'labReport':
      return <UnreadLabReportRow item={item} />;
    case 'document':
      return <UnreadDocumentRow item={item} />;
    case 'doses':
      return <DoseGroupRow item={item} />;
    case 'conversation':
      return <ConversationRow item={item} />;
    case 'followUp':
      return <DueFollowUpRow item={item} />;
    case 'homeCare':
      return <HomeCareRow item={item} />;
    default:
      // Only a kind that is newer than this app gets here.
      return (
        <AgendaRowLayout
          item={item satisfies never}
          icon={Bell}
          tone="neutral"
          title={t('common.unknownValue')}
        />
      );
  }
}
