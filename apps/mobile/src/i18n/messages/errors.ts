import type { ErrorCode } from '@portal/contract/errors';
import { defineMessages } from '../define-messages';

export const errorsMessages = defineMessages<Record<ErrorCode, string>>({
  en: {
    invalid_request: 'Some details were not accepted. Check them and try again.',
    invalid_import: 'The file could not be read.',
    cursor_expired: 'This list has changed. Open it again.',
    unauthenticated: 'Your session has ended. Sign in again.',
    account_deleted: 'Your account has been deleted.',
    forbidden: 'You do not have access to this.',
    not_found: 'This item is no longer available.',
    id_conflict: 'This was already saved with different details. Go back and check it.',
    payload_too_large: 'That is too much to send at once.',
    unsupported_media_type: 'That could not be sent. Update the app and try again.',
    rate_limited: 'Too many requests. Wait a minute and try again.',
    internal_error: 'Something went wrong. Try again.',
    service_unavailable: 'The service is unavailable right now. Try again shortly.',
    network_unavailable: "You're offline. Check your connection and try again.",
    change_not_applied: 'That did not go through, and nothing was changed. Try again.',
    invalid_phone: 'Enter your full phone number, such as 0532 123 45 67.',
    invalid_code: 'That code is incorrect or has expired. Check the latest email.',
    too_many_attempts: 'Too many incorrect codes. Try again in an hour.',
    too_many_codes: 'Too many codes were requested. Try again in an hour.',
    invalid_birth_date: 'Enter a date of birth that is not in the future.',
    contact_unchanged: 'Your account already has these details.',
    reviewer_account: 'The review account has no email address or phone number to change.',
    slot_unavailable: 'Slot no longer available',
    appointment_overlap:
      'This patient already has an appointment at that time. Choose another time.',
    cancellation_closed: 'This can no longer be changed in the app. Please call the hospital.',
    appointment_limit:
      'Your account has reached its limit of upcoming appointments. Cancel one, or call the hospital.',
    doctor_appointment_limit:
      'You have reached the limit of upcoming appointments with this doctor. Cancel one, or call the hospital.',
    waitlist_limit: 'Your account is on too many waitlists. Leave one, or call the hospital.',
    waitlist_closed: 'This doctor is not taking such appointments. Choose another doctor.',
    unpaid_request_limit:
      'You have too many unpaid requests. Pay for one or cancel it, or call the hospital.',
    added_relative_limit:
      'Too many relatives were added in the last 30 days. Try again later, or call the hospital.',
    listed_relative_limit: 'Your family list is full. Remove a relative, or call the hospital.',
    storage_limit:
      'Your 5 GB of storage is full. Delete documents that you no longer need, or call the hospital.',
    guardian_not_allowed: 'A relative aged 18 or over must give their own consent.',
    guardian_declaration_required: 'A relative under 18 is added with a guardian declaration.',
    relative_email_is_own: "Enter your relative's own email address, not yours.",
    duplicate_profile:
      'Someone in your family list already has this ID number. Check it, or edit or remove that person.',
    implausible_relation: 'This birth date does not fit the relationship you chose. Check both.',
    own_consent_required:
      'This relative must give their own consent. Keep their email address and an adult birth date, or add a new relative.',
    empty_file: 'That file is empty. Choose another file.',
    document_read_only: 'Documents from the hospital cannot be changed or deleted.',
    document_in_use: 'This document belongs to an open home care request.',
    file_too_large: 'That file is larger than 20 MB. Choose a smaller file.',
    unsupported_file_type:
      'That type of file is not supported. Choose a PDF, JPEG, PNG or HEIC file.',
    storage_unavailable: 'The file could not be saved. Try again later.',
    clinical_item_read_only: 'Entries from the hospital cannot be changed or deleted.',
    clinical_item_limit: 'These lists are full. Delete entries that you no longer need.',
    medication_not_active: 'This medicine is no longer current, so it cannot have a reminder.',
    invalid_preferred_date: 'Choose a date from 1 to 30 days ahead.',
    invalid_arrival: 'That arrival time is not possible.',
    address_not_served: 'We do not visit this address yet. Use another address, or call us.',
    follow_up_changed: 'The tests of this follow-up have changed. Go back and open it again.',
    follow_up_ordered:
      'These tests have already been ordered. The follow-up shows who ordered them.',
    patient_not_linked: 'Connect the hospital records first.',
    price_changed: 'The price has changed, and you have not been charged. Check the new total.',
    catalogue_item_unavailable: 'One of the items is no longer offered. Go back and choose again.',
    invalid_status_transition: 'The status of this request has changed. Check it and try again.',
    payment_unavailable:
      'Payment in the app is unavailable. Your request is saved, and the hospital will arrange payment with you.',
    questions_not_accepted: 'This unit cannot take your question in the app. Call the hospital.',
    conversation_limit:
      'Three conversations are already open. Wait until the hospital closes one, or call the hospital.',
    conversation_closed:
      'The hospital has closed this conversation, so your message was not sent. Ask a new question, or call the hospital.',
    conversation_unreachable: 'This conversation is no longer available.',
    message_limit: 'This conversation cannot take more messages. Call the hospital.',
    attachment_not_found: 'An attached document is no longer available. Remove it and send again.',
    call_not_open: 'This call is not open.',
    call_unavailable: 'Call could not start',
  },
  tr: {
    invalid_request: 'Bazı bilgiler kabul edilmedi. Kontrol edip tekrar deneyin.',
    invalid_import: 'Dosya okunamadı.',
    cursor_expired: 'Bu liste değişti. Listeyi yeniden açın.',
    unauthenticated: 'Oturumunuz sona erdi. Tekrar giriş yapın.',
    account_deleted: 'Hesabınız silindi.',
    forbidden: 'Buna erişim yetkiniz yok.',
    not_found: 'Bu kayda artık ulaşılamıyor.',
    id_conflict: 'Bu kayıt farklı bilgilerle zaten kaydedilmiş. Geri dönüp kontrol edin.',
    payload_too_large: 'Bu kadar veri tek seferde gönderilemez.',
    unsupported_media_type: 'Gönderilemedi. Uygulamayı güncelleyip tekrar deneyin.',
    rate_limited: 'Çok fazla istek gönderildi. Bir dakika sonra tekrar deneyin.',
    internal_error: 'Bir sorun oluştu. Tekrar deneyin.',
    service_unavailable: 'Hizmete şu an ulaşılamıyor. Az sonra tekrar deneyin.',
    network_unavailable: 'Çevrimdışısınız. Bağlantınızı kontrol edip tekrar deneyin.',
    change_not_applied: 'İşlem tamamlanamadı ve hiçbir şey değişmedi. Tekrar deneyin.',
    invalid_phone: 'Telefon numaranızı 0532 123 45 67 gibi eksiksiz girin.',
    invalid_code: 'Kod hatalı veya süresi dolmuş. En son e-postayı kontrol edin.',
    too_many_attempts: 'Çok fazla hatalı kod girildi. Bir saat sonra tekrar deneyin.',
    too_many_codes: 'Çok fazla kod istendi. Bir saat sonra tekrar deneyin.',
    invalid_birth_date: 'Doğum tarihi ileri bir tarih olamaz.',
    contact_unchanged: 'Hesabınızda zaten bu bilgiler kayıtlı.',
    reviewer_account:
      'İnceleme hesabının değiştirilecek bir e-posta adresi veya telefon numarası yok.',
    slot_unavailable: 'Bu saat artık müsait değil',
    appointment_overlap: 'Bu hastanın o saatte başka bir randevusu var. Başka bir saat seçin.',
    cancellation_closed: 'Bu işlem artık uygulamadan yapılamıyor. Lütfen hastaneyi arayın.',
    appointment_limit:
      'Hesabınız yaklaşan randevu sınırına ulaştı. Birini iptal edin veya hastaneyi arayın.',
    doctor_appointment_limit:
      'Bu doktor için yaklaşan randevu sınırına ulaştınız. Birini iptal edin veya hastaneyi arayın.',
    waitlist_limit:
      'Hesabınız bekleme listesi sınırına ulaştı. Birinden çıkın veya hastaneyi arayın.',
    waitlist_closed: 'Bu doktor bu türde randevu vermiyor. Başka bir doktor seçin.',
    unpaid_request_limit:
      'Ödenmemiş çok fazla talebiniz var. Birini ödeyin, iptal edin veya hastaneyi arayın.',
    added_relative_limit:
      'Son 30 günde çok fazla yakın eklendi. Daha sonra tekrar deneyin veya hastaneyi arayın.',
    listed_relative_limit: 'Aile listeniz dolu. Bir yakınınızı çıkarın veya hastaneyi arayın.',
    storage_limit:
      '5 GB depolama alanınız doldu. Gerekmeyen belgeleri silin veya hastaneyi arayın.',
    guardian_not_allowed: '18 yaşını doldurmuş yakınınızın kendisi onay vermelidir.',
    guardian_declaration_required: '18 yaşından küçük yakınlar veli beyanıyla eklenir.',
    relative_email_is_own: 'Kendi adresinizi değil, yakınınızın e-posta adresini girin.',
    duplicate_profile:
      'Aile listenizde bu kimlik numarasına sahip biri var. Numarayı kontrol edin ya da o kişiyi düzenleyin veya listeden çıkarın.',
    implausible_relation: 'Bu doğum tarihi seçtiğiniz yakınlığa uymuyor. İkisini de kontrol edin.',
    own_consent_required:
      'Bu yakınınızın kendisi onay vermelidir. E-posta adresini değiştirmeyin ve yetişkin bir doğum tarihi girin ya da yeni bir yakın ekleyin.',
    empty_file: 'Dosya boş. Başka bir dosya seçin.',
    document_read_only: 'Hastaneden gelen belgeler değiştirilemez ve silinemez.',
    document_in_use: 'Bu belge devam eden bir evde bakım talebine ait.',
    file_too_large: "Dosya 20 MB'tan büyük. Daha küçük bir dosya seçin.",
    unsupported_file_type: 'Bu dosya türü desteklenmiyor. PDF, JPEG, PNG veya HEIC dosyası seçin.',
    storage_unavailable: 'Dosya kaydedilemedi. Daha sonra tekrar deneyin.',
    clinical_item_read_only: 'Hastaneden gelen kayıtlar değiştirilemez ve silinemez.',
    clinical_item_limit: 'Bu listeler doldu. Gerekmeyen kayıtları silin.',
    medication_not_active: 'Bu ilaç artık kullanılmadığı için hatırlatıcı kurulamaz.',
    invalid_preferred_date: '1 ile 30 gün sonrası için bir tarih seçin.',
    invalid_arrival: 'Bu varış saati uygun değil.',
    address_not_served:
      'Bu adrese henüz hizmet vermiyoruz. Başka bir adres yazın veya bizi arayın.',
    follow_up_changed: 'Bu kontrolün tahlilleri değişti. Geri dönüp yeniden açın.',
    follow_up_ordered:
      'Bu tahliller zaten talep edilmiş. Kimin talep ettiği kontrolün altında yazıyor.',
    patient_not_linked: 'Önce hastane kayıtlarını bağlayın.',
    price_changed: 'Fiyat değişti; sizden ücret alınmadı. Yeni tutarı kontrol edin.',
    catalogue_item_unavailable: 'Seçtiklerinizden biri artık sunulmuyor. Geri dönüp yeniden seçin.',
    invalid_status_transition: 'Talebin durumu değişti. Kontrol edip tekrar deneyin.',
    payment_unavailable:
      'Uygulamadan ödeme yapılamıyor. Talebiniz kaydedildi; hastane ödeme için sizinle iletişime geçecek.',
    questions_not_accepted: 'Bu birim sorunuzu uygulamadan alamıyor. Hastaneyi arayın.',
    conversation_limit:
      'Zaten üç açık yazışma var. Hastanenin birini kapatmasını bekleyin veya hastaneyi arayın.',
    conversation_closed:
      'Hastane bu yazışmayı kapattığı için mesajınız gönderilmedi. Yeni bir soru sorun veya hastaneyi arayın.',
    conversation_unreachable: 'Bu yazışmaya artık ulaşılamıyor.',
    message_limit: 'Bu yazışmaya daha fazla mesaj eklenemiyor. Hastaneyi arayın.',
    attachment_not_found:
      'Eklediğiniz bir belgeye artık ulaşılamıyor. Onu çıkarıp yeniden gönderin.',
    call_not_open: 'Bu görüşme açık değil.',
    call_unavailable: 'Görüşme başlatılamadı',
  },
});
