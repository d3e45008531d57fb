import type { Language } from '@portal/contract/fields';
import type { Content, StyleDictionary } from 'pdfmake/interfaces.js';

/** It is cloned for a worker thread, so `content` cannot contain a function. */
export interface PdfDefinition {
  language: Language;
  /** The heading of the first page. */
  title: string;
  /** Shown on every page, beside the page number. */
  footerText: Content;
  content: Content[];
  pageLimit?: {
    /** Rises to the page count of the last of `shorterContents` when even that exceeds it. */
    maxPageCount: number;
    /** Replacements for a `content` that is too long, longest first. */
    shorterContents: Content[][];
  };
}

export interface PdfTask extends PdfDefinition {
  issuerName: string;
}

export const PDF_COLORS = {
  brand: '#1446A8',
  muted: '#4A5468',
  divider: '#D5DAE3',
  danger: '#A81C1C',
  brandBackground: '#E9EFFB',
  dangerBackground: '#FCE9E7',
};

/** The names that `style` can have in `content`. */
export const PDF_STYLES = {
  issuer: { fontSize: 12, bold: true, color: PDF_COLORS.brand },
  title: { fontSize: 20, bold: true, margin: [0, 4, 0, 12] },
  heading: { fontSize: 12, bold: true, margin: [0, 18, 0, 4] },
  caption: { fontSize: 9, color: PDF_COLORS.muted },
  detail: { fontSize: 7.5, color: PDF_COLORS.muted },
} satisfies StyleDictionary;

/** The `layout` of a table with a thin line between its rows. */
export const DIVIDED_TABLE_LAYOUT = 'divided';

/** The same with little padding, for many rows. */
export const COMPACT_TABLE_LAYOUT = 'compact';
