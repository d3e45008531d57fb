import { Button, Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useBlocker } from 'react-router';
import { useMessages } from '../../i18n/language-context.tsx';
import { commonMessages } from '../../i18n/messages/common.ts';
import { Dialog } from '../dialog.tsx';

/** While it is mounted, leaving the page needs a confirmation. Mount it when there is unsaved text. */
export function LeaveConfirmation(): ReactNode {
  const { leave } = useMessages(commonMessages);
  const blocker = useBlocker(true);
  useWindowEvent('beforeunload', (event) => event.preventDefault());

  return (
    <Dialog
      title={leave.title}
      isOpen={blocker.state === 'blocked'}
      onClose={() => blocker.reset?.()}
    >
      <Text>{leave.description}</Text>
      <Group justify="flex-end" gap="xs" mt="lg">
        <Button variant="default" onClick={blocker.reset}>
          {leave.stay}
        </Button>
        <Button color="red" onClick={blocker.proceed}>
          {leave.confirm}
        </Button>
      </Group>
    </Dialog>
  );
}
