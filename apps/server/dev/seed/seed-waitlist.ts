import { routes } from '@portal/contract/route-table';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import { UNSCHEDULED_DOCTOR_NAME } from './sample-directory.ts';
import type { SeedContext } from './seed-context.ts';

export async function seedWaitlist({ demoUser: { api, profileId } }: SeedContext): Promise<void> {
  const doctors = await api.callRoute(routes.listDoctors, {
    query: { search: UNSCHEDULED_DOCTOR_NAME },
  });

  for (const { id: doctorId } of doctors.items) {
    await api.callRoute(routes.joinWaitlist, {
      params: { profileId },
      body: { id: deriveUuid(`${profileId} ${doctorId}`), doctorId, kind: 'inPerson' },
    });
  }
}
