import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../ports/portal-dependencies';
import { Button } from './button';

interface DestructiveButtonProps {
  label: string;
  accessibilityLabel?: string;
  /** `confirmLabel` defaults to `label`, and `cancelLabel` to "Cancel". */
  confirmation: { title: string; message: string; confirmLabel?: string; cancelLabel?: string };
  isCompact?: boolean;
  isLoading: boolean;
  onConfirm: () => void;
}

/** Calls `onConfirm` after the user accepts a confirmation dialog. */
export function DestructiveButton({
  label,
  confirmation,
  onConfirm,
  ...buttonProps
}: DestructiveButtonProps): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useDependencies();

  async function requestConfirmation(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      confirmLabel: label,
      cancelLabel: t('common.cancel'),
      ...confirmation,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button
      {...buttonProps}
      variant="destructive"
      label={label}
      onPress={() => void requestConfirmation()}
    />
  );
}
