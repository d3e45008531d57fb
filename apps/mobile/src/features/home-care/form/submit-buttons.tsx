import { sumPrices } from '@portal/contract/money';
import type { Total } from '@portal/contract/payments';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { leaveFlow } from '../../../navigation/open-screen';
import { AppText } from '../../../ui/app-text';
import { Button } from '../../../ui/button';
import { OutcomeNotice } from '../../../ui/outcome-notice';
import { ProgressBar } from '../../../ui/progress';
import type { PaymentInterruption } from '../payment-state';
import { buildRequestBody, requestDraftSchema, useRequestForm } from './request-draft';
import { useFormPhotoUpload } from './use-form-photo-upload';
import { useSubmitRequest } from './use-submit-request';

/** Nothing is sent unless `validateForm` resolves to true. */
export function SubmitButtons({
  validateForm,
}: {
  validateForm: () => Promise<boolean>;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { type, form, photoSelection, trackUpload, allowLeaving } = useRequestForm();
  const { uploadPhoto, uploadedFraction } = useFormPhotoUpload(photoSelection.file);
  const { id: requestId, items } = form.getValues();

  function showRequest(interruption?: PaymentInterruption): void {
    allowLeaving();
    leaveFlow({ pathname: `/(home-care)/home-care/${requestId}`, params: { interruption } });
  }
  const submission = useSubmitRequest({
    uploadPhoto: () => trackUpload(requestId, uploadPhoto),
    onStored: showRequest,
  });

  async function submitForm(agreedTotal?: Total): Promise<void> {
    if (!(await validateForm())) return;

    const draft = requestDraftSchema.parse(form.getValues());
    const body = buildRequestBody(type, draft, photoSelection.file?.documentId);
    submission.start({ body, agreedTotal });
  }

  const total = sumPrices(items);
  const currency = items[0]?.currency;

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
            onPress={() => void submitForm({ price: total, currency })}
          />
          <Button
            variant="text"
            label={t('homeCare.form.payLater')}
            isDisabled={submission.isPending}
            onPress={() => void submitForm()}
          />
        </>
      ) : (
        <Button
          label={t('homeCare.form.send')}
          isLoading={submission.isPending}
          onPress={() => void submitForm()}
        />
      )}
    </>
  );
}
