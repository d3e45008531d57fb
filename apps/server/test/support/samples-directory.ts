import path from 'node:path';

export function getSamplePath(relativePath: string): string {
  const samplesDirectory = process.env.SAMPLES_DIRECTORY;
  if (!samplesDirectory) throw new Error('SAMPLES_DIRECTORY is not set');

  return path.resolve(samplesDirectory, relativePath);
}
