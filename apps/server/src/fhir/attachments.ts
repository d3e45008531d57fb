import { z } from 'zod';
import type { BundleEntry, BundleIndex } from './bundle-index.ts';
import {
  conceptSchema,
  createListSchema,
  longTextSchema,
  MAX_LONG_TEXT_LENGTH,
  resourceHeaderSchema,
  shortTextSchema,
} from './element-schemas.ts';
import { hasWithholdingLabel } from './security-labels.ts';

/** A longer attachment is not shown as text. */
export const MAX_TEXT_LENGTH = 200_000;

const BASE64_PATTERN = /^[A-Za-z0-9+/\s]*(=[=\s]*)?$/;
const RTF_PATTERN = /^\s*\{\\rtf1/;

export interface Attachment {
  /** The path of the element in its resource, for a warning. */
  field: string;
  title?: string;
  contentType?: string;
  /** Undefined when the bundle has no valid data for it. A URL is never fetched. */
  content: Buffer | undefined;
}

export const attachmentElementSchema = z.object({
  contentType: shortTextSchema,
  title: shortTextSchema,
  url: z.string().optional(),
  data: z.string().optional(),
});
type AttachmentElement = z.output<typeof attachmentElementSchema>;

/** Text, or RTF of any length, which is not normalized. */
export const richTextSchema = z
  .union([
    z
      .string()
      .regex(RTF_PATTERN, `Expected RTF, or a text of at most ${MAX_LONG_TEXT_LENGTH} characters`),
    longTextSchema,
  ])
  .optional();

const labelledResourceSchema = resourceHeaderSchema.pick({ meta: true, status: true });

const binarySchema = labelledResourceSchema.extend({
  resourceType: z.literal('Binary'),
  contentType: shortTextSchema,
  data: z.string(),
});

const fileResourceSchema = labelledResourceSchema.extend({
  resourceType: z.enum(['Media', 'DocumentReference']),
  docStatus: shortTextSchema,
  securityLabel: createListSchema(conceptSchema),
  content: z.union([
    attachmentElementSchema.transform((attachment) => [{ attachment }]),
    createListSchema(z.object({ attachment: attachmentElementSchema })),
  ]),
});

/** Returns no attachment when `element` is undefined or refers to a withheld Binary. */
export function readAttachment(
  index: BundleIndex,
  entry: BundleEntry,
  field: string,
  element: AttachmentElement | undefined,
): Attachment[] {
  if (!element) return [];

  const binary = index.findOtherResource(entry, element.url, binarySchema);
  if (hasWithholdingLabel(binary?.meta?.security)) return [];
  index.addFileLabels(entry, binary?.meta?.security);

  const { title, contentType = binary?.contentType, data = binary?.data } = element;
  const content = data && BASE64_PATTERN.test(data) ? Buffer.from(data, 'base64') : undefined;
  index.countAttachment(content?.length ?? 0);

  return [{ field, title, contentType, content }];
}

/** Returns the attachments of the Media or DocumentReference at `reference`, if it is one. */
export function readReferencedAttachments(
  index: BundleIndex,
  entry: BundleEntry,
  field: string,
  reference: string | undefined,
): Attachment[] {
  const resource = index.findOtherResource(entry, reference, fileResourceSchema);
  if (!resource) return [];

  const { meta, securityLabel, status, docStatus, content } = resource;
  const labels = [...(meta?.security ?? []), ...securityLabel.flatMap(({ coding }) => coding)];
  if (hasWithholdingLabel(labels) || [status, docStatus].includes('entered-in-error')) return [];
  index.addFileLabels(entry, labels);

  return content.flatMap(({ attachment }) => readAttachment(index, entry, field, attachment));
}

export function isRtf(text: string | null | undefined): boolean {
  return RTF_PATTERN.test(text ?? '');
}

export function omitRtf(text: string | undefined): string | undefined {
  return isRtf(text) ? undefined : text;
}

/** An RTF escape has a UTF-16 code unit as a signed number, and a fallback character. */
function escapeRtfCharacter(character: string): string {
  const codeUnit = character.charCodeAt(0);
  return `{\\uc1\\u${codeUnit < 0x8000 ? codeUnit : codeUnit - 0x10000}?}`;
}

/** A viewer reads bytes outside ASCII in the file's code page, not as UTF-8. */
export function encodeRtf(text: string): Buffer {
  return Buffer.from(text.trimStart().replace(/[\u0080-\uFFFF]/g, escapeRtfCharacter));
}

/** Returns `text` as a file when it is RTF. Converting it to plain text can turn µg into mg. */
export function readRtfAttachment(
  index: BundleIndex,
  field: string,
  text: string | undefined,
): Attachment[] {
  if (!text || !isRtf(text)) return [];

  const content = encodeRtf(text);
  index.countAttachment(content.length);

  return [{ field, content }];
}
