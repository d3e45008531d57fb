import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useSelectedProfile } from '../../session/profile-context';
import { Card } from '../../ui/card';
import { ListScreen } from '../../ui/list-screen';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { LabReportHeading } from './lab-report-heading';
import { useLabReports } from './lab-result-queries';

export function LabReportListScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLinked } = useSelectedProfile();

  return (
    <ListScreen
      title={t('labResults.title')}
      hasPatientData
      header={!isLinked && <ConnectRecordsPrompt />}
      query={useLabReports()}
      renderItem={(report) => (
        <Card onPress={() => openScreen(`/lab-results/${report.id}`)}>
          <LabReportHeading report={report} />
        </Card>
      )}
      emptyState={{
        icon: FlaskConical,
        title: t('labResults.emptyTitle'),
        message: t('labResults.emptyMessage'),
        action: { label: t('labResults.openRecords'), onPress: () => openScreen('/records') },
      }}
    />
  );
}
