import type { Language } from '@portal/contract/fields';
import { renderPage, type PageText } from '../../http/message-page.ts';
import type { ConsentParties } from '../../profiles/consent-repository.ts';
import { appendHelpPhone } from '../../text/help-phone.ts';

const CONFIRMATION_TEXT: Record<Language, (requesterName: string) => PageText> = {
  en: (requesterName) => ({
    title: 'Withdraw your consent?',
    message: `${requesterName} will not be able to see your health records or act for you in the hospital app. Your existing appointments and home care requests stay in place.`,
    buttonLabel: 'Withdraw consent',
  }),
  tr: (requesterName) => ({
    title: 'Onayınızı geri çekmek istiyor musunuz?',
    message: `${requesterName} hastane uygulamasında sağlık kayıtlarınızı göremeyecek ve sizin adınıza işlem yapamayacak. Mevcut randevularınız ve evde bakım talepleriniz geçerli kalır.`,
    buttonLabel: 'Onayı geri çek',
  }),
};

const REVOKED_TEXT: Record<Language, (requesterName: string) => PageText> = {
  en: (requesterName) => ({
    title: 'Access has ended',
    message: `${requesterName} cannot see your health records. You can close this page.`,
  }),
  tr: (requesterName) => ({
    title: 'Erişim sona erdi',
    message: `${requesterName} artık sağlık kayıtlarınızı göremiyor. Bu sayfayı kapatabilirsiniz.`,
  }),
};

const INVALID_LINK_TEXT: Record<Language, PageText> = {
  en: {
    title: 'This link is not valid',
    message: 'Open the whole link from the latest consent email, or contact the hospital.',
  },
  tr: {
    title: 'Bu bağlantı geçerli değil',
    message:
      'En son onay e-postasındaki bağlantının tamamını açın veya hastaneyle iletişime geçin.',
  },
};

export function renderConfirmationPage({ language, requesterName }: ConsentParties): string {
  return renderPage(language, CONFIRMATION_TEXT[language](requesterName));
}

export function renderRevokedPage({ language, requesterName }: ConsentParties): string {
  return renderPage(language, REVOKED_TEXT[language](requesterName));
}

export function renderInvalidLinkPage(language: Language, helpPhone: string | undefined): string {
  const { title, message } = INVALID_LINK_TEXT[language];
  return renderPage(language, { title, message: appendHelpPhone(message, language, helpPhone) });
}
