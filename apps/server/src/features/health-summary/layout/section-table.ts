import type { Content, TableCell } from 'pdfmake/interfaces.js';
import { COMPACT_TABLE_LAYOUT, PDF_COLORS } from '../../../pdf/pdf-definition.ts';

/** Returns the section with about `lineCount` lines of rows, and a count of the other rows. */
export type LimitedSection = (lineCount: number) => Content;

interface SectionTable {
  /** Heads the first column. */
  title: string;
  /** Includes the items that `rows` omits. */
  itemCount: number;
  /** Head the other columns. */
  columnLabels: string[];
  /** With `*` in place of a width, pdfmake widens a column for a long word, beyond the page. */
  columnPoints: number[];
  rows: TableCell[][];
  emptyText: string;
  omissionText?: string;
  isAlert?: boolean;
}

function buildHeaderRow({
  title,
  itemCount,
  columnLabels,
  rows,
  isAlert,
}: SectionTable): TableCell[] {
  const fillColor = isAlert ? PDF_COLORS.dangerBackground : PDF_COLORS.brandBackground;
  const color = isAlert ? PDF_COLORS.danger : PDF_COLORS.brand;

  return [
    {
      text: itemCount > 0 ? `${title} (${itemCount})` : title,
      fontSize: 9.5,
      bold: true,
      color,
      fillColor,
    },
    ...columnLabels.map((label) => ({
      text: rows.length > 0 ? label : '',
      style: 'detail',
      marginTop: 2,
      fillColor,
    })),
  ];
}

/** The title is in the header row, so it stays with the first row and repeats on the next page. */
export function buildSectionTable(section: SectionTable): Content {
  const { itemCount, columnLabels, columnPoints, rows, emptyText, omissionText } = section;
  const colSpan = columnPoints.length;
  const spannedCells = columnLabels.map(() => '');

  const body = [buildHeaderRow(section), ...rows];
  if (itemCount === 0) body.push([{ text: emptyText, colSpan }, ...spannedCells]);
  if (omissionText) body.push([{ text: omissionText, bold: true, colSpan }, ...spannedCells]);

  return {
    layout: COMPACT_TABLE_LAYOUT,
    table: {
      widths: columnPoints,
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body,
    },
    fontSize: 8.5,
    marginTop: 9,
  };
}

/** Returns a cell with each non-empty item of `details` in small type below `content`. */
export function buildDetailedCell(content: Content, ...details: (string | null)[]): TableCell {
  const detailLines = details.flatMap((text) => (text ? [{ text, style: 'detail' }] : []));
  return { stack: content ? [content, ...detailLines] : detailLines };
}
