import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../ui/list-screen';
import { useAgenda } from './agenda-queries';
import { AgendaRow } from './agenda-row';
import { useAgendaTitle } from './use-agenda-title';

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const title = useAgendaTitle();
  const agendaQuery = useAgenda();

  return (
    <ListScreen
      title={title}
      hasPatientData
      isGrouped
      query={agendaQuery}
      renderItem={(item) => <AgendaRow item={item} />}
      emptyState={{
        icon: CircleCheck,
        tone: 'success',
        title: t('agenda.emptyTitle'),
        message: t('agenda.emptyMessage'),
      }}
    />
  );
}
