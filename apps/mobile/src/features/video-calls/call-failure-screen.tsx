import { formatHospitalPhone, type Hospital } from '@portal/contract/directory';
import type { CallFailure } from '@portal/video-call/call-state';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { closeScreen } from '../../navigation/open-screen';
import { Button } from '../../ui/button';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/state-views';
import { useAnnouncement } from '../../ui/use-announcement';

interface CallFailureScreenProps {
  failure: CallFailure;
  hasBeenConnected: boolean;
  hospital: Hospital;
  onRetry: () => void;
}

export function CallFailureScreen({
  failure,
  hasBeenConnected,
  hospital,
  onRetry,
}: CallFailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const title = t(hasBeenConnected ? 'videoCalls.disconnected' : 'videoCalls.couldNotStart');
  useAnnouncement(title);

  return (
    <Screen
      title={t('videoCalls.title')}
      hasPatientData
      footer={
        <>
          <Button
            label={t(hasBeenConnected ? 'videoCalls.rejoin' : 'common.retry')}
            onPress={onRetry}
          />
          <Button variant="text" label={t('common.close')} onPress={closeScreen} />
        </>
      }
    >
      <EmptyState
        icon={VideoOff}
        tone="danger"
        title={title}
        message={t(`videoCalls.failures.${failure}`)}
      />
      <Notice
        tone="neutral"
        message={t('videoCalls.help', { phone: formatHospitalPhone(hospital) })}
      >
        <HospitalCallButton hospital={hospital} variant="text" />
      </Notice>
    </Screen>
  );
}
