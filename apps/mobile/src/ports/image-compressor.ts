import type { PickedFile } from './file-picker';

export interface ImageCompressor {
  /**
   * Returns a new temporary JPEG or PNG that is upright, keeps an A4 page legible and has no
   * metadata, such as a GPS position. Rejects when the phone cannot decode `image`.
   */
  compressImage: (image: PickedFile) => Promise<PickedFile>;
}
