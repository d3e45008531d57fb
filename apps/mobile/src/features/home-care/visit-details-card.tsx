import type { HomeVisitDetails } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelectedProfile } from '../../session/profile-context';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { useScheduleText } from './use-schedule-text';

export function VisitDetailsCard({ details }: { details: HomeVisitDetails }): ReactNode {
  const { t } = useTranslation();
  const profile = useSelectedProfile();
  const scheduleText = useScheduleText(details);

  return (
    <Card>
      <DetailRow label={t('common.patient')} value={profile.name} />
      <DetailRow label={t('homeCare.preferredTime')} value={scheduleText} />
      <DetailRow label={t('homeCare.address')} value={details.address} />
      {details.notes ? <DetailRow label={t('homeCare.notes')} value={details.notes} /> : null}
    </Card>
  );
}
