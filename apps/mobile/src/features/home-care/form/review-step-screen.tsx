import { sumPrices } from '@portal/contract/money';
import { Redirect } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { leaveFlow } from '../../../navigation/open-screen';
import { AppText } from '../../../ui/app-text';
import { Button } from '../../../ui/button';
import { Notice } from '../../../ui/notice';
import { OutcomeNotice } from '../../../ui/outcome-notice';
import { ProgressBar } from '../../../ui/progress';
import { Screen } from '../../../ui/screen';
import type { PaymentInterruption } from '../payment-state';
import { PriceCard } from '../price-card';
import { VisitDetailsCard } from '../visit-details-card';
import {
  buildRequestBody,
  requestDraftSchema,
  useRequestForm,
  type RequestDraft,
} from './request-draft';
import { useFormPhotoUpload } from './use-form-photo-upload';
import { useRequestStep } from './use-request-step';
import { useSubmitRequest } from './use-submit-request';

function SubmitButtons({ draft }: { draft: RequestDraft }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { type, photoSelection, photoRemoval, allowLeaving } = useRequestForm();
  const { uploadPhoto, uploadedFraction } = useFormPhotoUpload(photoSelection.file);

  function showRequest(interruption?: PaymentInterruption): void {
    // The request of an earlier attempt can have another photo.
    if (interruption !== 'alreadyStored') photoRemoval.keepPhoto();
    allowLeaving();
    leaveFlow({ pathname: `/(home-care)/home-care/${draft.id}`, params: { interruption } });
  }
  const submission = useSubmitRequest({
    uploadPhoto: () => photoRemoval.trackUpload(uploadPhoto()),
    onStored: showRequest,
  });

  const body = buildRequestBody(type, draft, photoSelection.file?.documentId);
  const total = sumPrices(draft.items);
  const currency = draft.items[0]?.currency;

  return (
    <>
      <OutcomeNotice action={submission} checkingTitle={t('homeCare.form.checking')} />
      {submission.isPending && !submission.isChecking && photoSelection.file && (
        <>
          <ProgressBar fraction={uploadedFraction} label={t('homeCare.form.sendingPhoto')} />
          <AppText variant="caption" color="textSecondary">
            {t('homeCare.form.keepAppOpen')}
          </AppText>
        </>
      )}
      {total > 0 && currency ? (
        <>
          <Button
            icon={CreditCard}
            label={t('homeCare.pay', { amount: formatMoney(total, currency) })}
            isLoading={submission.isPending}
            onPress={() => submission.start({ body, agreedPrice: total })}
          />
          <Button
            variant="text"
            label={t('homeCare.form.payLater')}
            isDisabled={submission.isPending}
            onPress={() => submission.start({ body })}
          />
        </>
      ) : (
        <Button
          label={t('homeCare.form.send')}
          isLoading={submission.isPending}
          onPress={() => submission.start({ body })}
        />
      )}
    </>
  );
}

export function ReviewStepScreen(): ReactNode {
  const { t } = useTranslation();
  const { form } = useRequestForm();
  const { screenProps, header } = useRequestStep('review');

  // A link can open this step without the steps before it.
  const draft = requestDraftSchema.safeParse(form.getValues()).data;
  if (!draft) return <Redirect href="/home-care" />;

  const currency = draft.items[0]?.currency;

  return (
    <Screen {...screenProps} footer={<SubmitButtons draft={draft} />}>
      {header}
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
