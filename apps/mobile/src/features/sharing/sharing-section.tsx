import type { Appointment } from '@portal/contract/appointments';
import type { ReactNode } from 'react';

export function SharingSection(_props: { appointment: Appointment }): ReactNode {
  return null;
}
