import { defineMessages } from '../define-messages';

export const accountSecurityMessages = defineMessages({
  en: {
    section: 'Sign-in and security',
    codeHelp: 'Check your spam folder. A code is valid for 10 minutes.',
    resend: 'Send again',
    resent: 'Sent again. It can take a minute to arrive.',
    phones: {
      title: 'Signed-in phones',
      introduction: 'Sign out any phone that you have lost, no longer use or do not recognize.',
      unnamed: 'Unnamed phone',
      current: 'This phone',
      lastUse: 'Last used: {{age}}',
      signedIn: 'Signed in: {{date}}',
      signOut: 'Sign out',
      question: 'Sign out {{name}}?',
      consequence:
        'That phone loses access and stops getting notifications. Its saved records are removed when it is next online.',
      signedOut: '{{name}} has been signed out.',
    },
    email: {
      title: 'Change email',
      introduction:
        'We will send one code to your current address and one to the new address. Your other phones will be signed out.',
      currentValue: 'Current address',
      newValue: 'New email address',
      lostAccess:
        'If you can no longer open this mailbox, the hospital can change the address for you.',
      relativeAddress: 'A relative in your family list uses this address. Choose one of your own.',
      sendCodes: 'Email me the codes',
      codesTitle: 'Check both mailboxes',
      currentAddressCode: 'Code sent to your current address',
      newAddressCode: 'Code sent to your new address',
      correct: 'Correct the new address',
      confirm: 'Change my address',
      changedTitle: 'Email address changed',
      changedMessage:
        "Your sign-in codes now go to {{newValue}}. This does not change the address in the hospital's own records.",
    },
    phone: {
      title: 'Change number',
      introduction:
        'You sign in with this number. We will send a code to your email address to confirm the change.',
      currentValue: 'Current number',
      newValue: 'New phone number',
      correct: 'Correct the new number',
      confirm: 'Change my number',
      changedTitle: 'Phone number changed',
      changedMessage: 'From now on, sign in with {{newValue}}.',
    },
  },
  tr: {
    section: 'Giriş ve güvenlik',
    codeHelp: 'Gereksiz e-posta klasörünü kontrol edin. Kodlar 10 dakika geçerlidir.',
    resend: 'Yeniden gönder',
    resent: 'Yeniden gönderildi. Ulaşması bir dakika sürebilir.',
    phones: {
      title: 'Giriş yapılan telefonlar',
      introduction:
        'Kaybettiğiniz, artık kullanmadığınız veya tanımadığınız telefonların oturumunu kapatın.',
      unnamed: 'Adsız telefon',
      current: 'Bu telefon',
      lastUse: 'Son kullanım: {{age}}',
      signedIn: 'Giriş: {{date}}',
      signOut: 'Oturumu kapat',
      question: '{{name}} oturumu kapatılsın mı?',
      consequence:
        'O telefonun erişimi sona erer ve telefona bildirim gitmez. İçindeki kayıtlar internete ilk bağlandığında kaldırılır.',
      signedOut: '{{name}} oturumu kapatıldı.',
    },
    email: {
      title: 'E-postayı değiştir',
      introduction:
        'Mevcut adresinize ve yeni adresinize birer kod göndereceğiz. Diğer telefonlarınızdaki oturumlar kapatılır.',
      currentValue: 'Mevcut adres',
      newValue: 'Yeni e-posta adresi',
      lostAccess: 'Bu adrese artık erişemiyorsanız adresinizi hastane değiştirebilir.',
      relativeAddress:
        'Bu adresi aile listenizdeki bir yakınınız kullanıyor. Kendinize ait bir adres girin.',
      sendCodes: 'Kodları gönder',
      codesTitle: 'İki adresinizi de kontrol edin',
      currentAddressCode: 'Mevcut adresinize gelen kod',
      newAddressCode: 'Yeni adresinize gelen kod',
      correct: 'Yeni adresi düzelt',
      confirm: 'Adresimi değiştir',
      changedTitle: 'E-posta adresiniz değişti',
      changedMessage:
        'Giriş kodlarınız artık {{newValue}} adresine gönderilecek. Hastanenin kendi kayıtlarındaki adresiniz değişmez.',
    },
    phone: {
      title: 'Numarayı değiştir',
      introduction:
        'Bu numarayla giriş yaparsınız. Değişikliği onaylamanız için e-posta adresinize bir kod göndereceğiz.',
      currentValue: 'Mevcut numara',
      newValue: 'Yeni telefon numarası',
      correct: 'Yeni numarayı düzelt',
      confirm: 'Numaramı değiştir',
      changedTitle: 'Telefon numaranız değişti',
      changedMessage: 'Bundan sonra {{newValue}} numarasıyla giriş yapın.',
    },
  },
});
