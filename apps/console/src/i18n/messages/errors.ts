import type { ErrorCode } from '@portal/contract/errors';
import { defineMessages } from '../define-messages.ts';

export type ErrorMessages = Partial<Record<ErrorCode, string>>;

export const errorMessages = defineMessages<ErrorMessages & { unknown: string }>({
  en: {
    unknown: 'That did not work. The server gave this cause:',
    unauthenticated: 'Your session had ended, so nothing was changed. Try again.',
    forbidden: 'Your role does not allow this.',
    not_found: 'This record does not exist, or has been deleted.',
    invalid_status_transition:
      'Your change was not saved, because someone else has just changed this record.',
    price_changed: 'Someone else has just corrected the total. Check it and try again.',
    service_unavailable: 'The server is busy or unavailable. Try again shortly.',
    network_unavailable: 'The server did not answer. Check your connection and try again.',
  },
  tr: {
    unknown: 'İşlem yapılamadı. Sunucunun bildirdiği neden:',
    unauthenticated: 'Oturumunuz sona erdiği için değişiklik yapılmadı. Tekrar deneyin.',
    forbidden: 'Rolünüz bu işleme izin vermiyor.',
    not_found: 'Bu kayıt yok veya silinmiş.',
    invalid_status_transition:
      'Bu kaydı az önce başka biri değiştirdiği için işleminiz kaydedilmedi.',
    price_changed: 'Tutarı az önce başka biri düzeltti. Kontrol edip tekrar deneyin.',
    service_unavailable: 'Sunucu meşgul veya kullanılamıyor. Birazdan tekrar deneyin.',
    network_unavailable: 'Sunucu yanıt vermedi. Bağlantınızı kontrol edip tekrar deneyin.',
  },
});
