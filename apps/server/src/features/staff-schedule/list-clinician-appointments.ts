import type { AppointmentDetails } from '@portal/contract/appointments';
import { ApiError } from '@portal/contract/errors';
import type { Page, PageQuery } from '@portal/contract/pagination';
import type { SharingSelection } from '@portal/contract/sharing';
import type { ClinicianAppointment } from '@portal/contract/staff-schedule';
import type { StaffMember } from '@portal/contract/staff-sessions';
import { getCallWindowState } from '@portal/contract/video-calls';
import { buildProfileLookup } from '../../profiles/record-visibility.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { listBackOfficeAppointments } from '../appointments/back-office-repository.ts';
import { listOwnDoctorIds } from '../directory/clinician-repository.ts';
import { getSharingSelection, listSharingProfileIds } from '../sharing/sharing-repository.ts';
import { listCallFollowUps } from '../visits/follow-ups/call-follow-up-repository.ts';
import { canAddFollowUp } from '../visits/follow-ups/change-call-follow-ups.ts';

type Dependencies = Pick<ServerDependencies, 'database' | 'clock'>;

/** Two profiles of the patient can share the same record. */
function countDistinct(
  selections: SharingSelection[],
  field: 'indicatorTypes' | 'labReportIds' | 'documentIds',
): number {
  return new Set(selections.flatMap((selection) => selection[field])).size;
}

async function describeCall(
  { database, clock }: Dependencies,
  appointment: AppointmentDetails,
): Promise<ClinicianAppointment['call']> {
  const { id, kind, status } = appointment;
  const now = clock.now();

  const windowState = getCallWindowState(appointment, now);
  if (kind !== 'video' || status !== 'booked' || windowState === 'closed') return null;

  const selections = [];
  for (const profileId of await listSharingProfileIds(database, id, now))
    selections.push(await getSharingSelection(database, buildProfileLookup(profileId, now), id));

  return {
    isOpen: windowState === 'open',
    sharedCounts: {
      summaries: selections.filter(({ summaryPeriod }) => summaryPeriod !== null).length,
      indicators: countDistinct(selections, 'indicatorTypes'),
      labReports: countDistinct(selections, 'labReportIds'),
      documents: countDistinct(selections, 'documentIds'),
    },
  };
}

/** `clinician` is null for the API key, which is no doctor. */
export async function listClinicianAppointments(
  dependencies: Dependencies,
  clinician: StaffMember | null,
  query: PageQuery & { date: string },
): Promise<Page<ClinicianAppointment>> {
  const { database, clock } = dependencies;

  const doctorIds = clinician ? await listOwnDoctorIds(database, clinician) : [];
  if (doctorIds.length === 0)
    throw new ApiError('not_found', "No doctor has the signed-in clinician's email");

  const page = await listBackOfficeAppointments(database, { ...query, doctorIds });
  const items = [];
  for (const appointment of page.items) {
    items.push({
      ...appointment,
      canAddFollowUp: canAddFollowUp(appointment, clock.now()),
      followUps:
        appointment.kind === 'video' ? await listCallFollowUps(database, appointment.id) : [],
      call: await describeCall(dependencies, appointment),
    });
  }

  return { ...page, items };
}
