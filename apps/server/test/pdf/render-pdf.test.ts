import { expect, test } from 'vitest';
import { renderPdf } from '../../src/pdf/render-pdf.ts';
import { readPdfPages } from '../support/pdf-text.ts';
import { countOutcomes } from '../support/request-outcomes.ts';

function renderContent(content, requesterId = 'user') {
  const task = { language: 'tr', issuerName: 'Group', title: 'Title', footerText: 'Footer' };
  return renderPdf(requesterId, { ...task, content });
}

test('keeps Turkish letters and the symbols of lab results', async () => {
  const [page] = readPdfPages(await renderContent(['İıŞşĞğÇçÖöÜü ≤ µ ₺']));

  expect(page).toContain('İıŞşĞğÇçÖöÜü ≤ µ ₺');
});

test('every page has the footer and its number', async () => {
  const pages = readPdfPages(await renderContent(['A', { text: 'B', pageBreak: 'before' }]));

  expect(pages).toEqual(['Group Title A Footer 1 / 2', 'B Footer 2 / 2']);
});

test('refuses an image from a local file', async () => {
  await expect(renderContent([{ image: import.meta.filename }])).rejects.toThrow(/access policy/);
});

test('queues at most 3 files for one requester', async () => {
  const renderings = Array.from({ length: 5 }, () => renderContent(['Text']));

  expect(await countOutcomes(renderings)).toEqual({ success: 3, rate_limited: 2 });
});

test('queues at most 20 files', async () => {
  const renderings = Array.from({ length: 21 }, (_, index) => renderContent([], `user-${index}`));

  expect(await countOutcomes(renderings)).toEqual({ success: 20, service_unavailable: 1 });
});
