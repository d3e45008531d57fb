import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListGroup } from '../../ui/list-row';
import { Section } from '../../ui/section';
import type { DayDose } from './day-doses';
import { DoseRow } from './dose-row';
import { ReminderPermissionNotice } from './reminder-permission-notice';
import { UnsavedDoseNotices } from './unsaved-dose-notices';
import { useRecordDoses } from './use-record-doses';

function openDoses(): void {
  openScreen('/doses');
}

export function TodayDosesSection({ doses }: { doses: DayDose[] }): ReactNode {
  const { t } = useTranslation();
  const recordDoses = useRecordDoses();
  if (doses.length === 0) return <UnsavedDoseNotices />;

  return (
    <Section
      title={t('reminders.today')}
      action={{ label: t('common.seeAll'), onPress: openDoses }}
    >
      <ListGroup>
        {doses.map((dose) => {
          const action = {
            label: t('reminders.markTaken'),
            onPress: () => recordDoses([dose], 'taken'),
          };
          return (
            <DoseRow
              key={dose.id}
              dose={dose}
              action={dose.record ? undefined : action}
              onPress={openDoses}
            />
          );
        })}
      </ListGroup>
      <UnsavedDoseNotices />
      <ReminderPermissionNotice />
    </Section>
  );
}
