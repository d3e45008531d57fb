export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** The default is `destructive`. */
  confirmStyle?: 'default' | 'destructive';
}

export interface Dialogs {
  /** Resolves to false when the user cancels or dismisses. */
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  showMessage: (message: string) => void;
}
