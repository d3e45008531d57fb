import type { Dialogs } from '../../src/ports/dialogs';

export const previewDialogs: Dialogs = {
  confirmAction: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  showMessage: (message) => window.alert(message),
};
