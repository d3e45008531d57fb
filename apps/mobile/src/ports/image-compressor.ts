export type ImageCompressor = object;
