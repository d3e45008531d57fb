import type { ImageCompressor } from '../../src/ports/image-compressor';

export const previewImageCompressor: ImageCompressor = {};
