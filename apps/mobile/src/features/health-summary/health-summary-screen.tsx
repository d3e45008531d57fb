import { formatDoctorName } from '@portal/contract/directory';
import { DEFAULT_SUMMARY_PERIOD, type SummaryPeriod } from '@portal/contract/health-summary';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS } from '../../i18n/language-options';
import { useLanguage } from '../../i18n/language-provider';
import { openScreen } from '../../navigation/open-screen';
import { useAppointmentTime } from '../../time/use-appointment-time';
import { AppText } from '../../ui/app-text';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/choices';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useAppointments } from '../appointments/appointment-queries';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { SummaryPeriodChips } from '../sharing/summary-period-chips';

function VideoCallSection({ period }: { period: SummaryPeriod }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeStart } = useAppointmentTime();
  const { data: appointments = [] } = useAppointments('upcoming');

  const calls = appointments.filter(({ kind, status }) => kind === 'video' && status === 'booked');
  if (calls.length === 0) return null;

  return (
    <Section title={t('healthSummary.addToCall')}>
      <ListGroup>
        {calls.map(({ id, kind, startsAt, doctor }) => (
          <ListRow
            key={id}
            icon={Video}
            title={formatRelativeStart({ kind, startsAt })}
            subtitle={formatDoctorName(doctor)}
            onPress={() => openScreen(`/sharing/${id}?summaryPeriod=${period}`)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function HealthSummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(DEFAULT_SUMMARY_PERIOD);
  const [language, setLanguage] = useState(useLanguage().language);

  return (
    <Screen
      title={t('healthSummary.title')}
      hasPatientData
      footer={
        <Button
          label={t('healthSummary.view')}
          onPress={() => openScreen(`/view-summary?period=${period}&language=${language}`)}
        />
      }
    >
      <AppText>{t('healthSummary.introduction')}</AppText>
      <Section title={t('healthSummary.period')}>
        <SummaryPeriodChips value={period} onChange={setPeriod} />
      </Section>
      <Section title={t('healthSummary.language')}>
        <ChipGroup options={LANGUAGE_OPTIONS} value={language} onChange={setLanguage} />
      </Section>
      <VideoCallSection period={period} />
      <ConnectRecordsPrompt />
    </Screen>
  );
}
