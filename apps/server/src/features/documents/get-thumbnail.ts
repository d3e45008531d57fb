import { isDecodableImage, type PatientDocument } from '@portal/contract/documents';
import { createThumbnail } from '../../files/convert-images.ts';
import type { FileDependencies } from '../../files/stored-files.ts';
import { findThumbnail, saveThumbnail } from './thumbnail-repository.ts';

/** Creates the thumbnail of an image at its first request. The caller must have checked access. */
export async function getThumbnail(
  dependencies: FileDependencies,
  document: PatientDocument,
): Promise<Buffer | null> {
  const thumbnail = await findThumbnail(dependencies.database, document);
  if (thumbnail) return thumbnail.content;
  if (!isDecodableImage(document)) return null;

  const content = await createThumbnail(dependencies, document.fileKey);
  await saveThumbnail(dependencies.database, document, content);
  return content;
}
