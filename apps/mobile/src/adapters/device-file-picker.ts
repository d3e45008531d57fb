import type { FilePicker } from '../ports/file-picker';

export const deviceFilePicker: FilePicker = {};
