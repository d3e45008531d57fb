// The entry point of the thread that renders PDF files. Only this thread loads pdfmake.
import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';
import pdfmake from 'pdfmake';
import type { Content, CustomTableLayout } from 'pdfmake/interfaces.js';
import { fitPageLimit } from './fit-page-limit.ts';
import {
  COMPACT_TABLE_LAYOUT,
  DIVIDED_TABLE_LAYOUT,
  PDF_COLORS,
  PDF_STYLES,
  type PdfTask,
} from './pdf-definition.ts';

const PAGE_MARGIN_POINTS = 48;

// The standard PDF fonts lack Turkish letters.
const FONT_PATHS = {
  normal: fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf')),
  bold: fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf')),
  italics: fileURLToPath(import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-Oblique.ttf')),
  bolditalics: fileURLToPath(
    import.meta.resolve('dejavu-fonts-ttf/ttf/DejaVuSans-BoldOblique.ttf'),
  ),
};

const ROW_DIVIDERS: CustomTableLayout = {
  hLineWidth: (index, { table }) => (index === 0 || index === table.body.length ? 0 : 0.5),
  hLineColor: () => PDF_COLORS.divider,
  vLineWidth: () => 0,
};

pdfmake.setFonts({ DejaVuSans: FONT_PATHS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONT_PATHS).includes(path));
pdfmake.setTableLayouts({
  [DIVIDED_TABLE_LAYOUT]: {
    ...ROW_DIVIDERS,
    paddingLeft: (index) => (index === 0 ? 0 : 12),
    paddingRight: () => 0,
    paddingTop: () => 5,
    paddingBottom: () => 5,
  },
  [COMPACT_TABLE_LAYOUT]: ROW_DIVIDERS,
});

async function createLayout(
  { language, issuerName, title, footerText }: PdfTask,
  content: Content[],
): Promise<{ pdf: ReturnType<typeof pdfmake.createPdf>; pageCount: number }> {
  let pageCount = 0;

  // pdfmake writes positions into the nodes, so each layout and footer gets a copy of them.
  const pdf = pdfmake.createPdf({
    language,
    info: { title, author: issuerName },
    pageSize: 'A4',
    pageMargins: PAGE_MARGIN_POINTS,
    defaultStyle: { font: 'DejaVuSans', fontSize: 10 },
    styles: PDF_STYLES,
    content: [
      { text: issuerName, style: 'issuer' },
      { text: title, style: 'title' },
      ...structuredClone(content),
    ],
    footer: (pageNumber, totalCount) => {
      pageCount = totalCount;

      return {
        columns: [
          structuredClone(footerText),
          { text: `${pageNumber} / ${totalCount}`, width: 'auto' },
        ],
        style: 'caption',
        margin: [PAGE_MARGIN_POINTS, 10, PAGE_MARGIN_POINTS, 0],
      };
    },
  });

  await pdf.getStream();
  return { pdf, pageCount };
}

async function renderTask(task: PdfTask): Promise<Buffer> {
  const { pdf } = await fitPageLimit(task, (content) => createLayout(task, content));
  return pdf.getBuffer();
}

// An unhandled rejection ends the thread, and `WorkerThread.runTask` rejects with its error.
parentPort?.on('message', (task: PdfTask) => {
  void renderTask(task).then((bytes) => parentPort?.postMessage(bytes));
});
