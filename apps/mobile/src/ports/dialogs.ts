export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface Dialogs {
  /** Asks before a destructive action. Resolves to false when the user cancels or dismisses. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (message: string) => void;
}
