import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../ui/app-text';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { PreparationNotice } from '../preparation-notice';
import { PriceCard } from '../price-card';
import { VisitDetailsCard } from '../visit-details-card';
import { requestDraftSchema, useRequestForm } from './request-draft';
import { SubmitButtons } from './submit-buttons';
import { useRequestStep } from './use-request-step';

export function ReviewStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { form } = useRequestForm();
  const { screenProps, header } = useRequestStep('review');

  // A link can open this step without the steps before it.
  const draft = requestDraftSchema.safeParse(form.getValues()).data;
  if (!draft) return <Redirect href="/home-care" />;

  const currency = draft.items[0]?.currency;

  return (
    <Screen {...screenProps} footer={<SubmitButtons validateForm={form.trigger} />}>
      {header}
      <PreparationNotice items={draft.items} />
      {currency ? (
        <PriceCard items={draft.items} currency={currency} />
      ) : (
        <Notice
          title={t('homeCare.form.noPriceYet')}
          message={t('homeCare.payment.awaitingQuote.message')}
        />
      )}
      <VisitDetailsCard details={draft} />
      <AppText variant="caption" color="textSecondary">
        {t('homeCare.cancellation.policy')}
      </AppText>
    </Screen>
  );
}
