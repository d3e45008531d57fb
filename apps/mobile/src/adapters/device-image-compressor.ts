import type { ImageCompressor } from '../ports/image-compressor';

export const deviceImageCompressor: ImageCompressor = {};
