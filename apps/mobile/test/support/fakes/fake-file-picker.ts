import { randomUUID } from 'node:crypto';

export function createFakeFilePicker({ files }) {
  const pickFile = jest.fn(async () => 'cancelled');

  function createPickedFile({ content, name = 'report.pdf', mimeType = 'application/pdf' }) {
    const uri = `file:///picker/${randomUUID()}`;
    files.set(uri, content);

    return { uri, name, mimeType, sizeBytes: content.length };
  }

  return {
    pickFile,
    recoverPickedFile: jest.fn(async () => 'cancelled'),
    createPickedFile,
    /** Makes the next `pickFile` call return `{content, name?, mimeType?}`. */
    setNextFile: (file) => pickFile.mockImplementationOnce(async () => createPickedFile(file)),
  };
}
