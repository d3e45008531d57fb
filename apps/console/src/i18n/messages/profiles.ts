import { defineMessages } from '../define-messages.ts';

export const profileMessages = defineMessages({
  en: {
    profile: 'Profile',
    relation: 'Relation to the account holder',
    relations: {
      self: 'Account holder',
      spouse: 'Spouse',
      child: 'Child',
      parent: 'Parent',
      sibling: 'Sibling',
      other: 'Other relative',
    },
    identityType: 'Identity document',
    identityTypes: { nationalId: 'National identity card', passport: 'Passport' },
    invalidIdentityNumber: 'Use 5 to 20 letters or digits.',
    consent: 'Consent',
    consentStatuses: { pending: 'Pending', active: 'Given', revoked: 'Ended' },
    hospitalRecord: 'Hospital record',
    noMatch: 'No matching patient',
    link: 'Link',
    linking: {
      label: 'Link records',
      title: "Link this profile to the hospital's record?",
      description:
        "Check the identity documents first. The account can then read the patient's visits, results and documents.",
      success: 'Records linked',
    },
    birthDateMatchWarning:
      "This record has no identity number, and only the date of birth matches. Check the name and the patient number first. The account can then read the patient's visits, results and documents.",
    unlink: 'Unlink',
    unlinking: {
      label: 'Unlink records',
      title: "Unlink this profile from the hospital's record?",
      description:
        'The account loses access to the hospital records at once. Only staff can link it again.',
      success: 'Records unlinked',
    },
    addRelative: 'Add an adult relative',
    consentRecording: {
      label: 'Record consent',
      title: 'Record a consent given in person?',
      description:
        'The relative must be here, show an identity document and agree that the account holder may act for them. Your name is recorded.',
      success: 'Consent recorded',
      errors: {
        invalid_birth_date: 'This is for adults. A guardian adds a child under 18 in the app.',
        duplicate_profile:
          "This identity number is the account holder's, or is listed with another date of birth.",
        listed_relative_limit:
          'The account has no room for another relative. Its holder must remove one first.',
      },
    },
    revocation: {
      label: 'End consent',
      title: 'End this consent?',
      description:
        "The account loses all access to this relative at once. The relative's appointments and requests stand.",
      success: 'Consent ended',
    },
    describeSubject: (name: string, holderName: string) =>
      `${name}, in the account of ${holderName}`,
  },
  tr: {
    profile: 'Profil',
    relation: 'Hesap sahibine yakınlığı',
    relations: {
      self: 'Hesap sahibi',
      spouse: 'Eşi',
      child: 'Çocuğu',
      parent: 'Annesi veya babası',
      sibling: 'Kardeşi',
      other: 'Diğer yakını',
    },
    identityType: 'Kimlik belgesi',
    identityTypes: { nationalId: 'Kimlik kartı', passport: 'Pasaport' },
    invalidIdentityNumber: '5 ile 20 arasında harf veya rakam girin.',
    consent: 'Onay',
    consentStatuses: { pending: 'Bekliyor', active: 'Verildi', revoked: 'Sona erdi' },
    hospitalRecord: 'Hastane kaydı',
    noMatch: 'Eşleşen hasta yok',
    link: 'Bağla',
    linking: {
      label: 'Kayıtları bağla',
      title: 'Bu profil hastane kaydına bağlansın mı?',
      description:
        'Önce kimlik belgelerini kontrol edin. Hesap, hastanın muayenelerini, sonuçlarını ve belgelerini görebilir.',
      success: 'Kayıtlar bağlandı',
    },
    birthDateMatchWarning:
      'Bu kayıtta kimlik numarası yok; yalnızca doğum tarihi eşleşiyor. Önce adı ve hasta numarasını kontrol edin. Hesap bundan sonra hastanın muayenelerini, sonuçlarını ve belgelerini görebilir.',
    unlink: 'Bağı kaldır',
    unlinking: {
      label: 'Kayıtların bağını kaldır',
      title: 'Bu profilin hastane kaydıyla bağı kaldırılsın mı?',
      description:
        'Hesabın hastane kayıtlarına erişimi hemen sona erer. Yalnızca personel yeniden bağlayabilir.',
      success: 'Kayıtların bağı kaldırıldı',
    },
    addRelative: 'Yetişkin yakın ekle',
    consentRecording: {
      label: 'Onayı kaydet',
      title: 'Yüz yüze verilen onay kaydedilsin mi?',
      description:
        'Yakın burada olmalı, kimlik belgesini göstermeli ve hesap sahibinin kendisi adına işlem yapmasını kabul etmelidir. Adınız kaydedilir.',
      success: 'Onay kaydedildi',
      errors: {
        invalid_birth_date:
          'Bu işlem yetişkinler içindir. 18 yaşından küçük çocuğu velisi uygulamadan ekler.',
        duplicate_profile:
          'Bu kimlik numarası hesap sahibine ait veya başka bir doğum tarihiyle kayıtlı.',
        listed_relative_limit:
          'Hesapta yeni bir yakın için yer yok. Hesap sahibi önce birini çıkarmalı.',
      },
    },
    revocation: {
      label: 'Onayı sonlandır',
      title: 'Bu onay sonlandırılsın mı?',
      description:
        'Hesabın bu yakına tüm erişimi hemen sona erer. Yakının randevuları ve talepleri geçerli kalır.',
      success: 'Onay sonlandırıldı',
    },
    describeSubject: (name, holderName) => `${name} (hesap sahibi: ${holderName})`,
  },
});
