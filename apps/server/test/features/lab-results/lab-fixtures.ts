import {
  listLabReports,
  publishLabReport,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createSignedInUser } from '@portal/test-support/users';

/** Creates a user who is linked to a patient, with functions that publish that patient's results. */
export async function createLabUser(server) {
  const user = await createSignedInUser(server);
  const { patientNumber } = await createLinkedPatient(server, user);

  return {
    ...user,
    patientNumber,
    publishResources: (...resources) => publishLabResources(server, patientNumber, resources),

    /** Publishes one report with an Observation per argument, and returns its first value. */
    publishValues: async (...observationOverrides) => {
      await publishLabReport(server, patientNumber, observationOverrides);
      const [report] = await listLabReports(user);
      return report.values[0];
    },
  };
}
