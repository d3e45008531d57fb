import { randomUUID } from 'node:crypto';

export function createFakeFilePicker({ files }) {
  const pickFiles = jest.fn(async () => []);

  function createPickedFile({ content, name = 'report.pdf', mimeType = 'application/pdf' }) {
    const uri = `file:///picker/${randomUUID()}`;
    files.set(uri, content);

    return { uri, name, mimeType, sizeBytes: content.length };
  }

  return {
    pickFiles,
    recoverPickedFiles: jest.fn(async () => []),
    createPickedFile,
    /** Makes the next `pickFiles` call return `{content, name?, mimeType?}`. */
    setNextFile: (file) => pickFiles.mockImplementationOnce(async () => [createPickedFile(file)]),
    setNextFiles: (nextFiles) =>
      pickFiles.mockImplementationOnce(async () => nextFiles.map(createPickedFile)),
  };
}
