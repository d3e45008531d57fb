import type { FilePicker } from '../../src/ports/file-picker';

export const previewFilePicker: FilePicker = {};
