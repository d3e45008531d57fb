// The entry point of the thread that renders PDF files. Only this thread loads pdfmake.
import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';
import pdfmake from 'pdfmake';
import { DIVIDED_TABLE_LAYOUT, PDF_COLORS, PDF_STYLES, type PdfTask } from './pdf-definition.ts';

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

pdfmake.setFonts({ DejaVuSans: FONT_PATHS });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(FONT_PATHS).includes(path));
pdfmake.setTableLayouts({
  [DIVIDED_TABLE_LAYOUT]: {
    hLineWidth: (index, { table }) => (index === 0 || index === table.body.length ? 0 : 0.5),
    hLineColor: () => PDF_COLORS.divider,
    vLineWidth: () => 0,
    paddingLeft: (index) => (index === 0 ? 0 : 12),
    paddingRight: () => 0,
    paddingTop: () => 5,
    paddingBottom: () => 5,
  },
});

function renderTask({
  language,
  issuerName,
  title,
  footerText,
  content,
}: PdfTask): Promise<Buffer> {
  const pdf = pdfmake.createPdf({
    language,
    info: { title, author: issuerName },
    pageSize: 'A4',
    pageMargins: PAGE_MARGIN_POINTS,
    defaultStyle: { font: 'DejaVuSans', fontSize: 10 },
    styles: PDF_STYLES,
    content: [{ text: issuerName, style: 'issuer' }, { text: title, style: 'title' }, ...content],
    footer: (pageNumber, pageCount) => ({
      columns: [footerText, { text: `${pageNumber} / ${pageCount}`, width: 'auto' }],
      style: 'caption',
      margin: [PAGE_MARGIN_POINTS, 10],
    }),
  });
  return pdf.getBuffer();
}

// An unhandled rejection ends the thread, and `WorkerThread.runTask` rejects with its error.
parentPort?.on('message', (task: PdfTask) => {
  void renderTask(task).then((bytes) => parentPort?.postMessage(bytes));
});
