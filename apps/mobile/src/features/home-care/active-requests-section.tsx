import type { HomeCareSummary } from '@portal/contract/home-care';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { Section } from '../../ui/section';
import { RequestRow } from './request-row';

/** Renders nothing when `requests` is empty. */
export function ActiveRequestsSection({ requests }: { requests: HomeCareSummary[] }): ReactNode {
  const { t } = useTranslation();
  if (requests.length === 0) return null;

  return (
    <Section
      title={t('homeCare.activeRequests')}
      action={{ label: t('common.seeAll'), onPress: () => openScreen('/home-care') }}
    >
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </Section>
  );
}
