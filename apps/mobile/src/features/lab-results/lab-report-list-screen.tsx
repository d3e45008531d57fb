import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { useSelectedProfile } from '../../session/profile-context';
import { ListScreen } from '../../ui/list-screen';
import { ConnectRecordsPrompt } from '../patients/connect-records-prompt';
import { LabReportRow } from './lab-report-row';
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
      isGrouped
      renderItem={(report) => <LabReportRow report={report} />}
      emptyState={{
        icon: FlaskConical,
        title: t('labResults.emptyTitle'),
        message: t('labResults.emptyMessage'),
        action: { label: t('labResults.openRecords'), onPress: () => openScreen('/records') },
      }}
    />
  );
}
