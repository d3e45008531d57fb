import { MAX_REMAINING_VISIT_DAYS } from '@portal/contract/account-deletion';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hospital from 'lucide-react-native/icons/hospital';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useProfiles } from '../../session/profile-context';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list-row';
import { ErrorNotice } from '../../ui/notice';
import { ProfileAvatar } from '../../ui/profile-avatar';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useDeleteAccount } from './settings-queries';

const CONSEQUENCES = [
  { name: 'sessions', icon: LogOut, tone: 'neutral' },
  { name: 'bookings', icon: CalendarX, tone: 'warning' },
  { name: 'data', icon: Trash, tone: 'danger' },
  { name: 'hospitalRecords', icon: Hospital, tone: 'success' },
] as const;

function ProfileExportList(): ReactNode {
  const { t } = useTranslation();
  const { activeProfiles, selectProfile } = useProfiles();

  function openExport(profileId: string): void {
    selectProfile(profileId);
    openScreen('/export');
  }

  return (
    <ListGroup>
      {activeProfiles.map(({ id, name }) => (
        <ListRow
          key={id}
          leading={<ProfileAvatar profile={{ id, name }} />}
          title={name}
          subtitle={t('settings.deletion.exportProfile')}
          onPress={() => openExport(id)}
        />
      ))}
    </ListGroup>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount({
    title: t('settings.deletion.confirmTitle'),
    message: t('settings.deletion.confirmMessage'),
    confirmLabel: t('common.delete'),
    cancelLabel: t('common.cancel'),
  });

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <>
          <ErrorNotice error={deleteAccount.error} />
          <Button
            variant="destructive"
            label={t('settings.deletion.submit')}
            isLoading={deleteAccount.isPending}
            onPress={deleteAccount.start}
          />
        </>
      }
    >
      <Section title={t('settings.deletion.exportFirst')}>
        <ProfileExportList />
      </Section>
      <Section title={t('settings.deletion.heading')}>
        <ListGroup>
          {CONSEQUENCES.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              icon={icon}
              tone={tone}
              title={t(`settings.deletion.${name}.title`)}
              subtitle={t(`settings.deletion.${name}.detail`, {
                dayCount: MAX_REMAINING_VISIT_DAYS,
              })}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
