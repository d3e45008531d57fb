import type { ClinicalItem } from '@portal/contract/clinical-lists';
import { canHaveReminder } from '@portal/contract/clinical-status';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDosageFormat } from '../../i18n/use-dosage-format';
import { useFormatters } from '../../i18n/use-formatters';
import { closeScreen } from '../../navigation/open-screen';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { StartConversationButton } from '../conversations/start-conversation-button';
import { ReminderSection } from '../medication-reminders/reminder-section';
import { useClinicalItem, useDeleteClinicalItem } from './clinical-list-queries';
import { ItemBadges } from './item-badges';
import { UserItemActions } from './user-item-actions';

function ItemDetails({ item }: { item: ClinicalItem }): ReactNode {
  const { t } = useTranslation();
  const formatDosage = useDosageFormat();
  const { formatPartialDate } = useFormatters();
  const { kind, startDate, endDate } = item;
  const startField = kind === 'immunization' ? 'givenDate' : 'startDate';
  const details = [
    ['dosage', formatDosage(item)],
    ['reaction', item.reaction],
    [startField, startDate ? formatPartialDate(startDate) : item.dateText],
    ['endDate', endDate && formatPartialDate(endDate)],
    ['note', item.note],
  ] as const;

  return (
    <Card>
      <Column>
        <AppText variant="heading">{item.name}</AppText>
        <ItemBadges item={item} />
        <AppText variant="captionStrong" color="brand">
          {t(`clinicalLists.sources.${item.source}`)}
        </AppText>
      </Column>
      {details.map(([field, value]) =>
        value ? (
          <DetailRow key={field} label={t(`clinicalLists.fields.${field}`)} value={value} />
        ) : null,
      )}
    </Card>
  );
}

export function ClinicalItemScreen(): ReactNode {
  const { t } = useTranslation();
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const itemQuery = useClinicalItem(itemId);
  // The live event of the deletion can unmount the content before the response arrives.
  const deletion = useDeleteClinicalItem(itemId, closeScreen);
  const title = itemQuery.data ? t(`timeline.kinds.${itemQuery.data.kind}`) : '';

  return (
    <Screen title={title} hasPatientData onRefresh={itemQuery.refetch}>
      <QueryView query={itemQuery}>
        {(item) => (
          <>
            <ItemDetails item={item} />
            {item.kind === 'medication' && (
              <StartConversationButton
                subject={{ subjectKind: 'medication', subjectId: item.id, name: item.name }}
              />
            )}
            {canHaveReminder(item) && <ReminderSection medicationId={item.id} />}
            {item.source === 'user' ? (
              <UserItemActions item={item} deletion={deletion} />
            ) : (
              <Notice tone="neutral" message={t('clinicalLists.readOnly')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
