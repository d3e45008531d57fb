import type { InputErrorKind } from '@portal/contract/errors';
import { defineMessages } from '../define-messages.ts';

export const rowErrorMessages = defineMessages<Record<InputErrorKind, string>>({
  en: {
    missingValue: 'A required value or column is missing.',
    invalidValue: 'This column does not accept the value. Check its format and spelling.',
    outOfRange: 'The value is outside the accepted range or length.',
    invalidBoolean: 'Write yes or no.',
    invalidNumber: 'Write a number without a unit or a thousands separator, such as 1250 or 1.25.',
    exponentNotation:
      'The spreadsheet has shortened this number. Format the column as text and enter it again.',
    invalidDate:
      'The date is invalid or ambiguous. Write it as year-month-day, such as 2027-01-31.',
    invalidTime: 'Write a time such as 09:30.',
    clockChange: 'A clock change skips or repeats this time.',
    formulaError: "The cell's formula has an error.",
    duplicate: 'The file has this more than once.',
    unknownRecord: 'No such record exists. Check the value, or import that record first.',
    otherPatient: 'The record belongs to another patient.',
    recordInUse: 'Other records depend on this one. Cancel or retract them first.',
    slotOverlap: "This time overlaps another of the doctor's slots.",
    conflict: 'The value conflicts with another row or a stored record.',
  },
  tr: {
    missingValue: 'Zorunlu bir değer veya sütun eksik.',
    invalidValue: 'Bu sütun bu değeri kabul etmiyor. Biçimini ve yazımını kontrol edin.',
    outOfRange: 'Değer, kabul edilen aralığın veya uzunluğun dışında.',
    invalidBoolean: 'Evet veya hayır yazın.',
    invalidNumber: 'Sayıyı birim ve binlik ayırıcı olmadan yazın: 1250 veya 1,25 gibi.',
    exponentNotation:
      'Tablo programı bu sayıyı kısaltmış. Sütunu metin olarak biçimlendirip değeri yeniden girin.',
    invalidDate: 'Tarih geçersiz veya belirsiz. Yıl-ay-gün olarak yazın: 2027-01-31 gibi.',
    invalidTime: 'Saati 09:30 biçiminde yazın.',
    clockChange: 'Yaz saati değişikliği nedeniyle bu saat atlanıyor veya iki kez yaşanıyor.',
    formulaError: 'Hücredeki formül hatalı.',
    duplicate: 'Bu değer dosyada birden fazla kez geçiyor.',
    unknownRecord: 'Böyle bir kayıt yok. Değeri kontrol edin veya önce o kaydı aktarın.',
    otherPatient: 'Bu kayıt başka bir hastaya ait.',
    recordInUse: 'Bu kayda bağlı başka kayıtlar var. Önce onları iptal edin veya geri çekin.',
    slotOverlap: 'Bu saat, doktorun başka bir randevu saatiyle çakışıyor.',
    conflict: 'Değer, başka bir satırla veya mevcut bir kayıtla çelişiyor.',
  },
});
