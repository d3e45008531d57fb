import type { Appointment } from '@portal/contract/appointments';
import type { ReactNode } from 'react';

export function JoinCallButton(_props: {
  appointment: Appointment;
  isHiddenUntilOpen?: boolean;
}): ReactNode {
  return null;
}
