import type { Language } from '@portal/contract/fields';

const ENGLISH_MESSAGES = {
  title: 'Payment confirmation',
  patient: 'Patient',
  service: 'Home care service',
  address: 'Address',
  requestId: 'Request number',
  issuedOn: 'Date of issue',
  items: 'Items',
  total: 'Total',
  payments: 'Payments',
  gateway: 'Card payment',
  settlement: 'Paid to the hospital',
  refund: 'Refund',
  refundDue: 'Refund in progress',
  reference: 'Reference',
  netAmount: 'Net amount paid',
  disclaimer: 'This document confirms the payments above. It is not an invoice.',
};

export const CONFIRMATION_MESSAGES: Record<Language, typeof ENGLISH_MESSAGES> = {
  en: ENGLISH_MESSAGES,
  tr: {
    title: 'Ödeme belgesi',
    patient: 'Hasta',
    service: 'Evde bakım hizmeti',
    address: 'Adres',
    requestId: 'Talep numarası',
    issuedOn: 'Düzenlenme tarihi',
    items: 'Hizmetler',
    total: 'Toplam',
    payments: 'Ödemeler',
    gateway: 'Kartla ödeme',
    settlement: 'Hastaneye ödendi',
    refund: 'İade',
    refundDue: 'İade sürüyor',
    reference: 'İşlem numarası',
    netAmount: 'Net ödenen tutar',
    disclaimer: 'Bu belge yukarıdaki ödemeleri gösterir. Fatura yerine geçmez.',
  },
};
