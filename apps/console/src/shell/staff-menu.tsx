import { Button, Text } from '@mantine/core';
import { routes } from '@portal/contract/route-table';
import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../api/api.ts';
import { useMessages } from '../i18n/language-context.tsx';
import { sessionMessages } from '../i18n/messages/session.ts';
import { useSession } from '../session/session-context.tsx';
import { useToast } from '../ui/use-toast.ts';

async function signOut(): Promise<void> {
  await api.callRoute(routes.deleteStaffSession, {});
  // A page load discards everything that this staff member has read or typed.
  location.replace('./');
}

export function StaffMenu(): ReactNode {
  const messages = useMessages(sessionMessages);
  const { staff } = useSession();
  const showToast = useToast();
  const signOutMutation = useMutation({
    mutationFn: signOut,
    onError: () => showToast('danger', messages.signOutFailed),
  });

  return (
    <>
      <div className="staff-identity">
        <Text fw={600} lh={1.25} truncate>
          {staff.name}
        </Text>
        <Text size="xs" lh={1.25} truncate>
          {staff.roles.map((role) => messages.roles[role]).join(', ')}
        </Text>
      </div>
      <Button
        px="sm"
        leftSection={<LogOut size={16} />}
        loading={signOutMutation.isPending}
        onClick={() => signOutMutation.mutate()}
      >
        {messages.signOut}
      </Button>
    </>
  );
}
