import type { Language } from '@portal/contract/fields';
import { renderPage } from '../../http/message-page.ts';
import type { ConsentParties } from '../../profiles/consent-repository.ts';

export function renderConfirmationPage({ language, requesterName }: ConsentParties): string {
  if (language === 'tr') {
    return renderPage(language, {
      title: 'Onayınızı geri çekmek istiyor musunuz?',
      message: `${requesterName} hastane uygulamasında sağlık kayıtlarınızı göremeyecek ve sizin adınıza işlem yapamayacak. Mevcut randevularınız ve evde bakım talepleriniz geçerli kalır.`,
      buttonLabel: 'Onayı geri çek',
    });
  }
  return renderPage(language, {
    title: 'Withdraw your consent?',
    message: `${requesterName} will not be able to see your health records or act for you in the hospital app. Your existing appointments and home care requests stay in place.`,
    buttonLabel: 'Withdraw consent',
  });
}

export function renderRevokedPage({ language, requesterName }: ConsentParties): string {
  if (language === 'tr') {
    return renderPage(language, {
      title: 'Erişim sona erdi',
      message: `${requesterName} artık sağlık kayıtlarınızı göremiyor. Bu sayfayı kapatabilirsiniz.`,
    });
  }
  return renderPage(language, {
    title: 'Access has ended',
    message: `${requesterName} cannot see your health records. You can close this page.`,
  });
}

export function renderInvalidLinkPage(language: Language): string {
  if (language === 'tr') {
    return renderPage(language, {
      title: 'Bu bağlantı geçerli değil',
      message:
        'En son onay e-postasındaki bağlantının tamamını açın veya hastaneyle iletişime geçin.',
    });
  }
  return renderPage(language, {
    title: 'This link is not valid',
    message: 'Open the whole link from the latest consent email, or contact the hospital.',
  });
}
