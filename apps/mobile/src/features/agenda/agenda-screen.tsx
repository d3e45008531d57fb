import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../ui/list-screen';
import { useAgenda, useDoseItems } from './agenda-queries';
import { AgendaRow } from './agenda-row';
import { insertDoseItems } from './dose-items';
import { useAgendaTitle } from './use-agenda-title';

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const title = useAgendaTitle();
  const agendaQuery = useAgenda();
  const doseItems = useDoseItems();
  const entries = agendaQuery.data && insertDoseItems(agendaQuery.data, doseItems);

  return (
    <ListScreen
      title={title}
      hasPatientData
      isGrouped
      query={{ ...agendaQuery, data: entries }}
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
