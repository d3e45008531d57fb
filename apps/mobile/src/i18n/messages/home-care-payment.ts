import { defineMessages } from '../define-messages';

export const homeCarePaymentMessages = defineMessages({
  en: {
    awaitingQuote: {
      title: 'We have your form',
      message:
        'Our staff will read the form and notify you of the price. You can then pay or cancel.',
    },
    unpaid: {
      title: 'Not paid yet',
      message: 'The hospital will plan your visit once you have paid.',
    },
    priceChanged: {
      title: 'The price has changed',
      message: 'You have not been charged. Check the new total before you pay.',
    },
    superseded: {
      title: 'The price changed while you were paying',
      message:
        'Anything charged for the earlier total is refunded in full. Check the new total before you pay.',
    },
    alreadyStored: {
      title: 'This request was already saved',
      message:
        'Your latest changes are not in it. Check the details. If they are wrong, cancel it and start again.',
    },
    unavailable: {
      title: 'Payment in the app is unavailable',
      message: 'Your request is saved, and the hospital will arrange payment with you.',
    },
    datePassed: {
      title: 'Your preferred date has passed',
      message: 'Choose a new date before you pay.',
    },
    error: {
      title: 'The payment did not start',
      message: 'Your request is saved. Try paying again.',
    },
    checkoutOpen: {
      title: 'The payment is not finished',
      message:
        "Continue on the hospital's card page. If you have just paid, this will update shortly.",
    },
    unknown: {
      title: 'We are checking your payment',
      message:
        'The payment system has not answered yet. It is safe to retry: you will not be charged twice. If this continues, call the hospital to pay another way.',
    },
    failed: {
      title: 'The payment did not go through',
      message: 'You have not been charged, and your request is saved. Retry, or contact your bank.',
    },
    paid: { title: 'Paid', message: 'We received {{amount}}.' },
    cancelledWhilePending: {
      title: 'We are checking your payment',
      message: 'If {{amount}} was charged, it will be refunded automatically.',
    },
    refundDue: { title: 'Refund in progress', message: '{{amount}} will be returned to you.' },
    refunded: {
      title: 'Refunded',
      message: 'We returned {{amount}}. Your bank may take a few days to show it.',
    },
  },
  tr: {
    awaitingQuote: {
      title: 'Formunuzu aldık',
      message:
        'Ekibimiz formu inceleyip fiyatı size bildirecek. Ardından ödeyebilir veya iptal edebilirsiniz.',
    },
    unpaid: {
      title: 'Henüz ödenmedi',
      message: 'Ödemenizin ardından hastane ziyaretinizi planlayacak.',
    },
    priceChanged: {
      title: 'Fiyat değişti',
      message: 'Sizden ücret alınmadı. Ödemeden önce yeni tutarı kontrol edin.',
    },
    superseded: {
      title: 'Siz öderken fiyat değişti',
      message:
        'Önceki tutar tahsil edildiyse tamamı iade edilir. Ödemeden önce yeni tutarı kontrol edin.',
    },
    alreadyStored: {
      title: 'Bu talep daha önce kaydedilmiş',
      message:
        'Son değişiklikleriniz talebe eklenmedi. Bilgiler yanlışsa talebi iptal edip yenisini oluşturun.',
    },
    unavailable: {
      title: 'Uygulamadan ödeme yapılamıyor',
      message: 'Talebiniz kaydedildi. Hastane ödeme için sizinle iletişime geçecek.',
    },
    datePassed: {
      title: 'Tercih ettiğiniz tarih geçti',
      message: 'Ödemeden önce yeni bir tarih seçin.',
    },
    error: {
      title: 'Ödeme başlatılamadı',
      message: 'Talebiniz kaydedildi. Ödemeyi tekrar deneyin.',
    },
    checkoutOpen: {
      title: 'Ödeme tamamlanmadı',
      message:
        'Hastanenin ödeme sayfasından devam edin. Az önce ödediyseniz burası birazdan güncellenir.',
    },
    unknown: {
      title: 'Ödemenizi kontrol ediyoruz',
      message:
        'Ödeme sistemi henüz yanıt vermedi. Tekrar deneyebilirsiniz; sizden iki kez ücret alınmaz. Sorun sürerse başka bir yolla ödemek için hastaneyi arayın.',
    },
    failed: {
      title: 'Ödeme gerçekleşmedi',
      message: 'Sizden ücret alınmadı, talebiniz kayıtlı. Tekrar deneyin veya bankanızla görüşün.',
    },
    paid: { title: 'Ödendi', message: '{{amount}} tutarındaki ödemenizi aldık.' },
    cancelledWhilePending: {
      title: 'Ödemenizi kontrol ediyoruz',
      message: '{{amount}} tahsil edildiyse kendiliğinden iade edilecek.',
    },
    refundDue: { title: 'İade sürüyor', message: '{{amount}} size iade edilecek.' },
    refunded: {
      title: 'İade edildi',
      message: '{{amount}} iade edildi. Hesabınıza geçmesi birkaç gün sürebilir.',
    },
  },
});
