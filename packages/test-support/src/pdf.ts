const HEADER = '%PDF-1.4\n';

// Has a fixed width, so that the padding does not change the length of the trailer.
function formatOffset(offset: number): string {
  return String(offset).padStart(10, '0');
}

function buildPdfText(lines: string[], paddingBytes: number): string {
  const [title = '', ...bodyLines] = lines.map((line) => line.replace(/[\\()]/g, '\\$&'));
  const content = [
    `BT /F1 20 Tf 56 770 Td (${title}) Tj /F1 12 Tf 22 TL T*`,
    ...bodyLines.map((line) => `T* (${line}) Tj`),
    'ET',
  ].join('\n');

  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];
  const entryCount = objects.length + 1;

  let body = HEADER + '\n'.repeat(paddingBytes);
  let crossReferences = `xref\n0 ${entryCount}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${formatOffset(body.length)} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }

  const trailer = `trailer\n<< /Size ${entryCount} /Root 1 0 R >>\n`;
  return `${body}${crossReferences}${trailer}startxref\n${formatOffset(body.length)}\n%%EOF\n`;
}

/** Returns a one-page PDF of Latin-1 `lines`, the first as its title, padded to `sizeBytes`. */
export function createPdf({
  lines = ['Test document'],
  sizeBytes = 0,
}: { lines?: string[]; sizeBytes?: number } = {}): Buffer<ArrayBuffer> {
  const paddingBytes = Math.max(0, sizeBytes - buildPdfText(lines, 0).length);
  return Buffer.from(buildPdfText(lines, paddingBytes), 'latin1');
}
