import type { Language } from '@portal/contract/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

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
  button.neutral { background: #1446a8; }
  label { display: block; margin-top: 1.25rem; font-weight: 600; }
  input { box-sizing: border-box; width: 100%; min-height: 52px; padding: 0 0.75rem; font: inherit;
    border: 1px solid #767f8f; border-radius: 8px; }
  li { margin-bottom: 0.5rem; }
  a { display: inline-block; padding: 0.7rem 0; }
  header { display: flex; justify-content: space-between; align-items: center; gap: 1rem; margin-top: -2rem; }
  .hint { margin: 0 0 0.5rem; }
  .error { margin: 0.5rem 0; color: light-dark(#b3261e, #ffb4ab); font-weight: 600; }
`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The caller must have escaped the text in `contentHtml`. */
export function renderDocument(language: Language, title: string, contentHtml: string): string {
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
      ${contentHtml}
    </main>
  </body>
</html>`;
}

export function renderPage(language: Language, { title, message, buttonLabel }: PageText): string {
  const form = buttonLabel
    ? `<form method="post"><button>${escapeHtml(buttonLabel)}</button></form>`
    : '';

  return renderDocument(
    language,
    title,
    `<h1>${escapeHtml(title)}</h1><p>${escapeHtml(message)}</p>${form}`,
  );
}

/** Only the scope of a page's routes accepts a form body. */
export function addFormParser(scope: FastifyInstance): void {
  scope.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
}

export function getBrowserLanguage(request: FastifyRequest): Language {
  return request.headers['accept-language']?.startsWith('tr') ? 'tr' : 'en';
}

export async function sendPage(reply: FastifyReply, html: string): Promise<void> {
  await reply.type('text/html; charset=utf-8').send(html);
}
