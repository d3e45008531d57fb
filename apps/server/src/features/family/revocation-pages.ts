import type { Language } from '@portal/contract/fields';
import type { ConsentParties } from '../../profiles/consent-repository.ts';

interface PageText {
  title: string;
  message: string;
  buttonLabel?: string;
}

const STYLE_SHEET = `
  :root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
  main { max-width: 32rem; margin: 3rem auto; padding: 0 1.25rem; overflow-wrap: anywhere; }
  h1 { font-size: 1.65rem; line-height: 1.2; }
  button { width: 100%; min-height: 52px; margin-top: 1rem; border: 0; border-radius: 8px;
    background: #b3261e; color: #fff; font: inherit; font-weight: 600; cursor: pointer; }
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderPage(language: Language, { title, message, buttonLabel }: PageText): string {
  return `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <main>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(message)}</p>
      ${buttonLabel ? `<form method="post"><button>${escapeHtml(buttonLabel)}</button></form>` : ''}
    </main>
  </body>
</html>`;
}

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
