import { defineMessages } from '../define-messages';

export const patientsMessages = defineMessages({
  en: {
    connect: 'Connect hospital records',
    promptTitle: 'Hospital records are not connected',
    promptMessage: 'Connect them to see visits, results and documents from our hospitals.',
    introductionTitle: 'Confirm with a code',
    introduction:
      'To keep health records private, we email a code to the address that the hospital holds for {{name}}.',
    sendCode: 'Send the code',
    codeSent:
      'If the details of {{name}} match a patient, we sent a code to the address that the hospital holds. The code is valid for 10 minutes.',
    codeResent: 'Another email with a code was requested.',
    confirm: 'Connect',
    helpTitle: 'No email?',
    help: 'The hospital may hold a different ID number, date of birth or address, or an address that several adults share. Reception at any of our hospitals can connect the records. Take an ID with you.',
    connectedTitle: 'Hospital records connected',
    connected: 'Visits, results and documents of {{name}} now appear under Health.',
  },
  tr: {
    connect: 'Hastane kayıtlarını bağla',
    promptTitle: 'Hastane kayıtları bağlı değil',
    promptMessage: 'Hastanelerimizdeki muayeneleri, sonuçları ve belgeleri görmek için bağlayın.',
    introductionTitle: 'Kodla doğrulayın',
    introduction:
      'Sağlık kayıtlarının gizliliği için {{name}} adına hastanede kayıtlı e-posta adresine bir kod göndeririz.',
    sendCode: 'Kodu gönder',
    codeSent:
      '{{name}} için girilen bilgiler bir hasta kaydıyla eşleşiyorsa hastanede kayıtlı adrese bir kod gönderdik. Kod 10 dakika geçerlidir.',
    codeResent: 'Kod içeren bir e-posta daha istendi.',
    confirm: 'Bağla',
    helpTitle: 'E-posta gelmedi mi?',
    help: 'Hastanede kayıtlı kimlik numarası, doğum tarihi veya adres farklı olabilir ya da adresi birden fazla yetişkin kullanıyor olabilir. Kimliğinizle hasta kabule başvurarak kayıtları bağlatabilirsiniz.',
    connectedTitle: 'Hastane kayıtları bağlandı',
    connected: '{{name}} adına kayıtlı muayeneler, sonuçlar ve belgeler artık Sağlık bölümünde.',
  },
});
