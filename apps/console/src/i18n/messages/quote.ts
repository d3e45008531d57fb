import { defineMessages } from '../define-messages.ts';

export const quoteMessages = defineMessages({
  en: {
    title: 'Quote',
    addTest: 'Add a test from the catalogue',
    testPlaceholder: 'Name of the test',
    noTests: 'No matching test. Add it as another item.',
    addItem: 'Add another item',
    itemName: (position: number) => `Name of item ${position}`,
    itemPrice: (position: number) => `Price of item ${position}`,
    removeItem: (position: number) => `Remove item ${position}`,
    currency: 'Currency',
    invalidPrice: 'Write 1250 or 1250.50.',
    invalidCurrency: 'Use a code such as TRY.',
    sending: {
      label: 'Send quote',
      title: 'Send this quote?',
      description:
        'The patient is asked to pay this total. A quote cannot be changed once it is sent.',
      success: 'Quote sent',
    },
    form: {
      title: "Doctor's form",
      image: "Photo of the doctor's form",
      zoomIn: 'Zoom in',
      zoomOut: 'Zoom out',
      rotate: 'Rotate',
      download: 'Download',
      unreadable:
        'The photo could not be shown. Try again, or download it: most browsers cannot show an HEIC photo.',
    },
  },
  tr: {
    title: 'Fiyat teklifi',
    addTest: 'Katalogdan tahlil ekle',
    testPlaceholder: 'Tahlilin adı',
    noTests: 'Eşleşen tahlil yok. Başka bir kalem olarak ekleyin.',
    addItem: 'Başka kalem ekle',
    itemName: (position) => `${position}. kalemin adı`,
    itemPrice: (position) => `${position}. kalemin fiyatı`,
    removeItem: (position) => `${position}. kalemi çıkar`,
    currency: 'Para birimi',
    invalidPrice: '1250 veya 1250,50 yazın.',
    invalidCurrency: 'TRY gibi bir kod yazın.',
    sending: {
      label: 'Teklifi gönder',
      title: 'Bu teklif gönderilsin mi?',
      description: 'Hastadan bu tutarı ödemesi istenir. Gönderilen teklif değiştirilemez.',
      success: 'Teklif gönderildi',
    },
    form: {
      title: 'Doktor formu',
      image: 'Doktor formunun fotoğrafı',
      zoomIn: 'Yakınlaştır',
      zoomOut: 'Uzaklaştır',
      rotate: 'Döndür',
      download: 'İndir',
      unreadable:
        'Fotoğraf gösterilemedi. Tekrar deneyin veya indirin: çoğu tarayıcı HEIC fotoğrafları gösteremez.',
    },
  },
});
