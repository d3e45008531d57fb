import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ActionDialog, type ActionProps } from './action-dialog.tsx';

const BUTTON_PROPS = {
  primary: { variant: 'filled' },
  secondary: { variant: 'default' },
  row: { variant: 'default', size: 'compact-sm' },
};

interface ActionButtonProps<Values extends FieldValues> extends ActionProps<Values> {
  appearance: keyof typeof BUTTON_PROPS;
  /** Replaces `messages.label` on the button that opens the dialog. */
  triggerLabel?: string;
  onOpen?: () => void;
}

/** A button that opens an `ActionDialog`. */
export function ActionButton<Values extends FieldValues>({
  appearance,
  triggerLabel,
  onOpen,
  ...action
}: ActionButtonProps<Values>): ReactNode {
  const [isOpen, { open, close }] = useDisclosure(false, { onOpen });

  return (
    <>
      <Button
        {...BUTTON_PROPS[appearance]}
        c={action.isDestructive ? 'red' : undefined}
        onClick={open}
      >
        {triggerLabel ?? action.messages.label}
      </Button>
      <ActionDialog {...action} isOpen={isOpen} onClose={close} />
    </>
  );
}
