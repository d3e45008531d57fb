import { LEDGER_NAMES } from '@portal/contract/payment-ledger';
import { defineMessages } from '../define-messages.ts';

export const paymentMessages = defineMessages({
  en: {
    title: 'Payments',
    names: LEDGER_NAMES.en,
    statuses: { pending: 'Unconfirmed', succeeded: 'Paid', failed: 'Failed', refunded: 'Refunded' },
    refundDue: 'Refund due',
    kind: 'Type',
    method: 'Method',
    amount: 'Amount',
    reference: 'Reference',
    receiptNumber: 'Receipt number',
    deletedAccount: 'Deleted account',
    paid: 'Paid',
    refunded: 'Refunded',
    net: 'Net',
    download: 'Download CSV',
    empty: { title: 'No payments on this day', hint: 'Choose another day above.' },
    settlement: {
      label: 'Record payment',
      title: 'Record a payment taken outside the app?',
      description:
        'Do this after you have taken the whole amount. The request is then ready to confirm.',
      success: 'Payment recorded',
    },
  },
  tr: {
    title: 'Ödemeler',
    names: LEDGER_NAMES.tr,
    statuses: {
      pending: 'Onaylanmadı',
      succeeded: 'Ödendi',
      failed: 'Başarısız',
      refunded: 'İade edildi',
    },
    refundDue: 'İade bekliyor',
    kind: 'Tür',
    method: 'Yöntem',
    amount: 'Tutar',
    reference: 'İşlem numarası',
    receiptNumber: 'Makbuz numarası',
    deletedAccount: 'Silinmiş hesap',
    paid: 'Tahsilat',
    refunded: 'İade',
    net: 'Net',
    download: 'CSV indir',
    empty: { title: 'Bu tarihte ödeme yok', hint: 'Yukarıdan başka bir gün seçin.' },
    settlement: {
      label: 'Ödemeyi kaydet',
      title: 'Uygulama dışında alınan ödeme kaydedilsin mi?',
      description: 'Tutarın tamamını aldıktan sonra kaydedin. Talep ardından onaya hazır olur.',
      success: 'Ödeme kaydedildi',
    },
  },
});

export const refundMessages = defineMessages({
  en: {
    title: 'Refunds due',
    paidAt: 'Paid on',
    automatic: 'Automatic, in progress',
    empty: {
      title: 'No refunds are due',
      hint: 'A payment appears here when its request is cancelled, until it has been paid back.',
    },
    recording: {
      label: 'Record refund',
      title: 'Record this refund?',
      description: 'Do this after you have paid the whole amount back. It cannot be undone.',
      success: 'Refund recorded',
    },
  },
  tr: {
    title: 'Bekleyen iadeler',
    paidAt: 'Ödeme zamanı',
    automatic: 'Otomatik, sürüyor',
    empty: {
      title: 'Bekleyen iade yok',
      hint: 'Talebi iptal edilen bir ödeme, iade edilene kadar burada görünür.',
    },
    recording: {
      label: 'İadeyi kaydet',
      title: 'Bu iade kaydedilsin mi?',
      description: 'Tutarın tamamını geri ödedikten sonra kaydedin. Bu işlem geri alınamaz.',
      success: 'İade kaydedildi',
    },
  },
});
