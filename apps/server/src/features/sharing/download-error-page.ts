import { ApiError, HTTP_STATUS_BY_ERROR_CODE, isTransientError } from '@portal/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { handleError } from '../../http/error-handler.ts';
import { getBrowserLanguage, renderPage, sendPage } from '../../http/message-page.ts';

const ACCESS_ENDED_TEXT = {
  en: {
    title: 'This file is no longer available',
    message:
      'The link has expired, or the file is no longer shared. If the call page still lists it, open it there.',
  },
  tr: {
    title: 'Bu dosyaya artık ulaşılamıyor',
    message:
      'Bağlantının süresi dolmuş veya dosya artık paylaşılmıyor. Görüşme sayfasında hâlâ görünüyorsa oradan açın.',
  },
};

const OUTAGE_TEXT = {
  en: {
    title: 'The file could not be opened',
    message: 'Open it again from the call page in a moment.',
  },
  tr: { title: 'Dosya açılamadı', message: 'Biraz sonra görüşme sayfasından yeniden açın.' },
};

/** The clinician's browser opens a file link in a tab of its own, where JSON would be unreadable. */
export async function handleDownloadError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  const isPageRequest = request.headers.accept?.includes('text/html');
  if (!isPageRequest || !(error instanceof ApiError)) return handleError(error, request, reply);

  const language = getBrowserLanguage(request);
  const text = isTransientError(error) ? OUTAGE_TEXT : ACCESS_ENDED_TEXT;
  await sendPage(
    reply.code(HTTP_STATUS_BY_ERROR_CODE[error.code]),
    renderPage(language, text[language]),
  );
}
