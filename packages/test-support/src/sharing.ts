import type { Appointment } from '@portal/contract/appointments';
import { routes } from '@portal/contract/route-table';
import type { SharingSelection } from '@portal/contract/sharing';
import type { TestProfile } from './users.ts';

/** Replaces what is shared for `appointment`. A list that `selection` omits is empty. */
export function saveSharingSelection(
  { user, appointment }: { user: TestProfile; appointment: Appointment },
  selection: Partial<SharingSelection>,
) {
  return user.api.callRoute(routes.saveSharingSelection, {
    params: { profileId: user.profileId, appointmentId: appointment.id },
    body: { indicatorTypes: [], documentIds: [], ...selection },
  });
}
