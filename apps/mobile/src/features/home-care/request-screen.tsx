import type { PatientHomeCareRequest } from '@portal/contract/home-care';
import {
  canPatientCancel,
  canPatientReschedule,
  isActiveRequest,
} from '@portal/contract/home-care-status';
import { useLocalSearchParams } from 'expo-router';
import FileImage from 'lucide-react-native/icons/file-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openScreen } from '../../navigation/open-screen';
import { HospitalCallButton } from '../../ui/contact-buttons';
import { ListGroup, ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { getVisibleData, QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { PushPermissionRequest } from '../notifications/push-permission-notice';
import { ArrivalCard } from './arrival-card';
import { useRequest } from './home-care-queries';
import { PayButton } from './pay-button';
import { PaymentList } from './payment-list';
import { PaymentNotice } from './payment-notice';
import { PreparationNotice } from './preparation-notice';
import { PriceCard } from './price-card';
import { CancelButton, NewDateButton, openScheduleForm, OrderAgainButton } from './request-actions';
import { TINT_BY_TYPE } from './request-appearance';
import { RequestHeading } from './request-heading';
import { StatusTimeline } from './status-timeline';
import { VisitDetailsCard } from './visit-details-card';

function RequestDetails({ request }: { request: PatientHomeCareRequest }): ReactNode {
  const { t } = useTranslation();
  const { status, items, currency, formDocumentId } = request;
  const canCancel = canPatientCancel(status);
  const isActive = isActiveRequest(request);

  return (
    <>
      <RequestHeading request={request} />
      {isActive && <ArrivalCard request={request} />}
      <PaymentNotice request={request} />
      {isActive && <PreparationNotice items={[request]} />}
      <StatusTimeline request={request} />
      {isActive && status !== 'awaitingPayment' && <PushPermissionRequest />}

      <Section title={t('homeCare.details')}>
        {currency ? <PriceCard items={items} currency={currency} /> : null}
        {formDocumentId ? (
          <ListGroup>
            <ListRow
              icon={FileImage}
              tone={TINT_BY_TYPE.formUpload}
              title={t('homeCare.viewForm')}
              onPress={() => openScreen(`/records/${formDocumentId}`)}
            />
          </ListGroup>
        ) : null}
        <VisitDetailsCard
          details={request}
          onChangeSchedule={
            canPatientReschedule(status) ? () => openScheduleForm(request) : undefined
          }
        />
      </Section>
      <PaymentList request={request} />

      {canCancel && <CancelButton request={request} />}
      {isActive && !canCancel && (
        <Notice tone="neutral" message={t('homeCare.cancellation.closed')}>
          <HospitalCallButton variant="text" />
        </Notice>
      )}
    </>
  );
}

function canRepeat({ items }: PatientHomeCareRequest): boolean {
  return items.length > 0 && items.every(({ code }) => code !== null);
}

/** Returns null rather than an empty component, for which the screen would still draw a footer. */
function renderMainAction(request: PatientHomeCareRequest): ReactNode {
  if (!isActiveRequest(request) && canRepeat(request))
    return <OrderAgainButton request={request} />;
  if (request.paymentBlocker === 'datePassed') return <NewDateButton request={request} />;
  if (request.status !== 'awaitingPayment' || request.paymentBlocker) return null;

  return <PayButton request={request} />;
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
      footer={visibleRequest && renderMainAction(visibleRequest)}
    >
      <QueryView query={requestQuery}>
        {(request) => <RequestDetails request={request} />}
      </QueryView>
    </Screen>
  );
}
