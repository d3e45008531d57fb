import { isUtf8 } from 'node:buffer';
import { createTextSchema } from '@portal/contract/fields';
import { compile } from 'html-to-text';
import { MAX_TEXT_LENGTH, omitRtf, type Attachment } from './attachments.ts';

const MAX_HTML_DEPTH = 100;

const textSchema = createTextSchema(MAX_TEXT_LENGTH);

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    // In upper case, µg would read as MG.
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      options: { uppercase: false, leadingLineBreaks: 2 },
    })),
    // Without a separator, an exponent or the next cell would join the preceding number.
    { selector: 'sup', format: 'inlineSurround', options: { prefix: '^' } },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' | ' } },
    { selector: 'th', format: 'inlineSurround', options: { suffix: ' | ' } },
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'img', format: 'skip' },
  ],
});

/** Returns the text of a plain text or HTML attachment in UTF-8, and undefined for any other. */
export function findAttachmentText({ contentType = '', content }: Attachment): string | undefined {
  const isHtml = /^text\/html\b/i.test(contentType);
  const isText = isHtml || /^text\/plain\b/i.test(contentType);
  if (!isText || !content || content.length > MAX_TEXT_LENGTH || !isUtf8(content)) return undefined;

  const text = isHtml ? convertHtmlToText(content.toString()) : content.toString();
  return omitRtf(textSchema.safeParse(text).data);
}
