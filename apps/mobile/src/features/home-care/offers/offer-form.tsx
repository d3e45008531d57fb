import type { HomeCareOffer } from '@portal/contract/home-care-offers';
import { isServedAddress } from '@portal/contract/home-care-areas';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n/use-formatters';
import { AppText } from '../../../ui/app-text';
import { Column } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { AddressFields, useAddressValidation } from '../form/address/address-fields';
import { useRequestForm } from '../form/request-draft';
import { SubmitButtons } from '../form/submit-buttons';
import { useFormDefaults } from '../home-care-queries';
import { PreparationNotice } from '../preparation-notice';
import { PriceCard } from '../price-card';
import { ScheduleFields } from '../schedule-fields';
import { AddressRow, PreferredTimeRow } from '../visit-details-card';

/** A whole request on one screen. "Change" replaces a row with its fields. */
export function OfferForm({ title, offer }: { title: string; offer: HomeCareOffer }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { form } = useRequestForm();
  const validateAddress = useAddressValidation();
  const areas = useFormDefaults().data?.areas ?? [];
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  const [isAddressOpen, setIsAddressOpen] = useState(offer.address === '');

  const { type, items, followUp } = offer;
  const currency = items[0]?.currency;

  return (
    <Screen title={title} hasPatientData footer={<SubmitButtons validateForm={validateAddress} />}>
      <Column>
        <AppText variant="heading">{followUp?.description ?? t(`homeCare.types.${type}`)}</AppText>
        <AppText variant="caption" numberOfLines={2}>
          {items.map(({ name }) => name).join(', ')}
        </AppText>
        {followUp && (
          <AppText variant="caption" color="textSecondary">
            {t('visits.dueOn', { date: formatDate(followUp.dueDate) })}
          </AppText>
        )}
      </Column>
      <PreparationNotice items={items} />

      {isScheduleOpen ? (
        <FormProvider {...form}>
          <ScheduleFields />
        </FormProvider>
      ) : (
        <ListGroup>
          <PreferredTimeRow schedule={offer} onChange={() => setIsScheduleOpen(true)} />
        </ListGroup>
      )}

      {isAddressOpen || !isServedAddress(offer.address, areas) ? (
        <AddressFields />
      ) : (
        <ListGroup>
          <AddressRow details={offer} onChange={() => setIsAddressOpen(true)} />
        </ListGroup>
      )}

      {currency ? <PriceCard items={items} currency={currency} /> : null}
      <AppText variant="caption" color="textSecondary">
        {t('homeCare.cancellation.policy')}
      </AppText>
    </Screen>
  );
}
