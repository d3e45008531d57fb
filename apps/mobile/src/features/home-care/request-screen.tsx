import type { HomeCareRequest } from '@portal/contract/home-care';
import { canPatientCancel } from '@portal/contract/home-care-status';
import { useLocalSearchParams } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { PushPermissionRequest } from '../notifications/push-permission-notice';
import { useRequest } from './home-care-queries';
import { PaymentNotice } from './payment-notice';
import { PriceCard } from './price-card';
import { CancelButton, PayButton } from './request-actions';
import { RequestHeading } from './request-heading';
import { StatusTimeline } from './status-timeline';
import { VisitDetailsCard } from './visit-details-card';

function RequestDetails({ request }: { request: HomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const { type, status, items, currency, formDocumentId } = request;
  const canCancel = canPatientCancel(status);
  const isActive = status !== 'completed' && status !== 'cancelled';

  return (
    <>
      <RequestHeading type={type} status={status} />
      <PaymentNotice request={request} />
      <StatusTimeline request={request} />
      {isActive && status !== 'awaitingPayment' && <PushPermissionRequest />}

      <Section title={t('homeCare.details')}>
        {currency ? <PriceCard items={items} currency={currency} /> : null}
        {formDocumentId ? (
          <ListGroup>
            <ListRow
              icon={FileImage}
              title={t('homeCare.viewForm')}
              onPress={() => openScreen(`/records/${formDocumentId}`)}
            />
          </ListGroup>
        ) : null}
        <VisitDetailsCard details={request} />
      </Section>

      {canCancel && <CancelButton request={request} />}
      {isActive && !canCancel && (
        <Notice tone="neutral" message={t('homeCare.cancellation.closed')} />
      )}
    </>
  );
}

export function RequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const requestQuery = useRequest(requestId);
  const visibleRequest = getVisibleData(requestQuery);

  return (
    <Screen
      title={t('homeCare.detailTitle')}
      hasPatientData
      onRefresh={requestQuery.refetch}
      footer={
        visibleRequest?.status === 'awaitingPayment' && <PayButton request={visibleRequest} />
      }
    >
      <QueryView query={requestQuery}>
        {(request) => <RequestDetails request={request} />}
      </QueryView>
    </Screen>
  );
}
