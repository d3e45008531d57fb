import type { Language } from '@portal/contract/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';

export interface PageText {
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

export function renderPage(language: Language, { title, message, buttonLabel }: PageText): string {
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

export function getBrowserLanguage(request: FastifyRequest): Language {
  return request.headers['accept-language']?.startsWith('tr') ? 'tr' : 'en';
}

export async function sendPage(reply: FastifyReply, html: string): Promise<void> {
  await reply.type('text/html; charset=utf-8').send(html);
}
