import type { AllergyStatement, ClinicalItem } from '@portal/contract/clinical-lists';
import { isCurrentItem, type ClinicalKind } from '@portal/contract/clinical-status';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ListGroup } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { ErrorNotice } from '../../ui/notice';
import { RECORD_APPEARANCE } from '../../ui/record-appearance';
import type { EmptyStateProps } from '../../ui/state-views';
import { DoseHistoryRow } from '../medication-reminders/dose-history-row';
import { ClinicalItemRow } from './clinical-item-row';
import {
  useClinicalList,
  useEmergencyCard,
  useUpdateEmergencyDetails,
} from './clinical-list-queries';
import { useRoutedKind } from './use-routed-kind';

interface ClinicalListProps {
  kind: ClinicalKind;
  /** Replaces "None recorded". */
  emptyState?: EmptyStateProps;
  /** Follows the empty state. */
  emptyAction?: ReactElement;
}

function ClinicalList({ kind, emptyState, emptyAction }: ClinicalListProps): ReactNode {
  const { t } = useTranslation();
  const listQuery = useClinicalList(kind);
  const hasMedications = kind === 'medication' && Boolean(listQuery.data?.length);

  function getSectionTitle(item: ClinicalItem): string {
    return isCurrentItem(item) ? t('clinicalLists.current') : t('clinicalLists.notCurrent');
  }

  return (
    <ListScreen
      title={t(`clinicalLists.titles.${kind}`)}
      hasPatientData
      isGrouped
      query={listQuery}
      header={
        hasMedications && (
          <ListGroup>
            <DoseHistoryRow />
          </ListGroup>
        )
      }
      getSectionTitle={kind === 'immunization' ? undefined : getSectionTitle}
      renderItem={(item) => <ClinicalItemRow item={item} listKind={kind} />}
      emptyState={
        emptyState ?? {
          icon: RECORD_APPEARANCE[kind].icon,
          title: t('clinicalLists.noneRecorded'),
          message: t('clinicalLists.emptyMessage'),
        }
      }
      endContent={listQuery.data?.length === 0 ? emptyAction : undefined}
      footer={
        <Button
          icon={Plus}
          label={t(`clinicalLists.add.${kind}`)}
          onPress={() => openScreen(`/add-clinical-item/${kind}`)}
        />
      }
    />
  );
}

function StatementButton({ statement }: { statement: AllergyStatement }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateEmergencyDetails();
  if (statement?.source === 'facility') return null;

  return (
    <Column gap="sm">
      <ErrorNotice error={update.error} />
      <Button
        variant={statement ? 'text' : 'secondary'}
        label={statement ? t('clinicalLists.removeStatement') : t('clinicalLists.stateNoAllergies')}
        isLoading={update.isPending}
        onPress={() => update.start({ hasNoKnownAllergies: !statement })}
      />
    </Column>
  );
}

function AllergyList(): ReactNode {
  const { t } = useTranslation();
  const statement = useEmergencyCard().data?.allergyStatement ?? null;
  const emptyState = statement && {
    icon: ShieldCheck,
    title: t(`clinicalLists.statements.${statement.type}`),
    message: t(`clinicalLists.sources.${statement.source}`),
  };

  return (
    <ClinicalList
      kind="allergy"
      emptyState={emptyState ?? undefined}
      emptyAction={<StatementButton statement={statement} />}
    />
  );
}

export function ClinicalListScreen(): ReactNode {
  const kind = useRoutedKind();
  return kind === 'allergy' ? <AllergyList /> : <ClinicalList kind={kind} />;
}
