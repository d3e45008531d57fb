import { isRetryableError } from '@portal/contract/errors';
import type { HomeCareOffer } from '@portal/contract/home-care-offers';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstDefinedValue } from '../../../react/use-first-defined-value';
import { ErrorNotice } from '../../../ui/notice';
import { QueryFallback, type ViewableQuery } from '../../../ui/query-view';
import { Screen } from '../../../ui/screen';
import { RequestFormProvider } from '../form/request-form-provider';
import { useFollowUpOffer, useRepeatOffer } from '../home-care-queries';
import { OfferForm } from './offer-form';

function OfferScreen({
  title,
  query,
}: {
  title: string;
  query: ViewableQuery<HomeCareOffer>;
}): ReactNode {
  const offer = useFirstDefinedValue(query.data);

  if (!offer) {
    const isRefused = Boolean(query.error) && !isRetryableError(query.error);

    return (
      <Screen title={title} hasPatientData>
        {isRefused ? (
          <ErrorNotice tone="warning" error={query.error} />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const { type, followUp, ...values } = offer;
  return (
    <RequestFormProvider type={type} initialValues={{ ...values, followUpId: followUp?.id }}>
      <OfferForm title={title} offer={offer} />
    </RequestFormProvider>
  );
}

export function FollowUpOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const { followUpId } = useLocalSearchParams<{ followUpId: string }>();
  const offerQuery = useFollowUpOffer(followUpId);

  return <OfferScreen title={t('homeCare.testsAtHome')} query={offerQuery} />;
}

export function RepeatOfferScreen(): ReactNode {
  const { t } = useTranslation();
  const { requestId } = useLocalSearchParams<{ requestId: string }>();
  const offerQuery = useRepeatOffer(requestId);

  return <OfferScreen title={t('homeCare.orderAgain')} query={offerQuery} />;
}
