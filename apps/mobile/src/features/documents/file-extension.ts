import { FILE_EXTENSION_BY_MIME_TYPE } from '@portal/contract/documents';

const KNOWN_EXTENSIONS: Partial<Record<string, string>> = FILE_EXTENSION_BY_MIME_TYPE;

/** A type that is newer than this app gets the last word of its name: `tiff` for `image/tiff`. */
export function getFileExtension(mimeType: string): string {
  return KNOWN_EXTENSIONS[mimeType] ?? mimeType.replace(/^.*\W/, '');
}
