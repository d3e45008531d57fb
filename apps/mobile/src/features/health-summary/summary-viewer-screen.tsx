import { hasErrorCode } from '@portal/contract/errors';
import type { SummaryOptions } from '@portal/contract/health-summary';
import { useLocalSearchParams } from 'expo-router';
import FileHeart from 'lucide-react-native/icons/file-heart';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../ports/portal-dependencies';
import { useAsyncAction } from '../../react/use-async-action';
import { useSession } from '../../session/session-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ErrorNotice } from '../../ui/notice';
import { QueryFallback, type ViewableQuery } from '../../ui/query-view';
import { ScreenFrame } from '../../ui/screen-frame';
import { EmptyState } from '../../ui/state-views';
import { useSummaryFile } from './health-summary-queries';

function ShareButton({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useDependencies();
  const { lockExemptions } = useSession();
  const sharing = useAsyncAction(() =>
    lockExemptions.runExempt(() => shareSheet.shareFile({ uri, mimeType: 'application/pdf' })),
  );

  return (
    <>
      <ErrorNotice error={sharing.error} />
      <Button icon={Share} label={t('healthSummary.share')} onPress={sharing.start} />
    </>
  );
}

function SummaryFile({ fileQuery }: { fileQuery: ViewableQuery<string> }): ReactNode {
  const { t } = useTranslation();
  const { PdfView } = useDependencies().documentViews;
  const [isUnreadable, setIsUnreadable] = useState(false);
  const title = t('healthSummary.title');

  if (hasErrorCode(fileQuery.error, 'payload_too_large'))
    return <EmptyState icon={FileHeart} title={title} message={t('healthSummary.tooLong')} />;
  if (!fileQuery.data) return <QueryFallback query={fileQuery} />;
  if (isUnreadable)
    return <EmptyState icon={FileHeart} title={title} message={t('healthSummary.unreadable')} />;

  return (
    <PdfView
      uri={fileQuery.data}
      accessibilityLabel={title}
      onError={() => setIsUnreadable(true)}
    />
  );
}

export function SummaryViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { period, language } = useLocalSearchParams<SummaryOptions>();
  const fileQuery = useSummaryFile({ period, language });

  return (
    <ScreenFrame
      title={t('healthSummary.title')}
      hasPatientData
      footer={fileQuery.data && <ShareButton uri={fileQuery.data} />}
    >
      <Column isFlexible>
        <SummaryFile fileQuery={fileQuery} />
      </Column>
    </ScreenFrame>
  );
}
