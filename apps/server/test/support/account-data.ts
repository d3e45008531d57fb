import { routes } from '@portal/contract/route-table';
import { createAppointment, createSlot } from '@portal/test-support/appointments';
import { createClinicalItem, updateEmergencyDetails } from '@portal/test-support/clinical-lists';
import { createDoctor } from '@portal/test-support/directory';
import { requestEmailCodes } from '@portal/test-support/contact-changes';
import { createAcceptingUnit, startConversation } from '@portal/test-support/conversations';
import { uploadDocument } from '@portal/test-support/documents';
import {
  createChild,
  createPendingRelative,
  createRelative,
  revokeRelative,
} from '@portal/test-support/family';
import { createPaidHomeCareRequest } from '@portal/test-support/home-care';
import {
  createIndicatorEntry,
  deleteIndicatorEntry,
  saveIndicatorTarget,
} from '@portal/test-support/indicators';
import { listLabReports } from '@portal/test-support/lab-results';
import { createBadge, createQuiz, submitAttempt } from '@portal/test-support/library';
import { saveDose, saveReminder } from '@portal/test-support/medication-reminders';
import { registerDevice } from '@portal/test-support/notifications';
import { createLinkedPatient, unlinkPatient } from '@portal/test-support/patients';
import { createPng } from '@portal/test-support/png';
import { joinWaitlist } from '@portal/test-support/waitlist';
import { waitlistJob } from '../../src/features/waitlist/waitlist-jobs.ts';
import { callDocumentRoute } from './stored-documents.ts';

const NOTE = 'A private note';

async function createRecords(server, profile) {
  const document = await uploadDocument(server, profile, { note: NOTE, content: createPng() });
  await callDocumentRoute(routes.getDocumentThumbnail, profile, document);
  await createIndicatorEntry(server, profile, { type: 'pulse', value: 72, note: NOTE });
  await saveIndicatorTarget(profile, 'pulse', { max: 90 });
  await createAppointment(server, profile);

  const medication = await createClinicalItem(profile, 'medication', { note: NOTE });
  await saveReminder(profile, medication);
  await saveDose(server, profile, medication);
  await updateEmergencyDetails(profile, { contact: { name: NOTE, phone: '0532 000 00 01' } });
}

async function createTombstones(server, user) {
  await callDocumentRoute(routes.deleteDocument, user, await uploadDocument(server, user));

  const entry = await createIndicatorEntry(server, user, { type: 'pulse', value: 80 });
  await deleteIndicatorEntry(user, entry.id);
}

async function createAttendedCall(server, user) {
  const { id: appointmentId } = await createAppointment(server, user, {
    kind: 'video',
    startsInMinutes: 5,
  });
  const document = await uploadDocument(server, user);
  const labReportIds = (await listLabReports(user)).map(({ id }) => id);

  await user.api.callRoute(routes.saveSharingSelection, {
    params: { profileId: user.profileId, appointmentId },
    body: {
      indicatorTypes: ['pulse'],
      documentIds: [document.id],
      labReportIds,
      summaryPeriod: 'month',
    },
  });
  await server.backOffice.callRoute(routes.reportAttendance, { params: { appointmentId } });
}

async function createWaitlistOffer(server, user) {
  const doctor = await createDoctor(server);
  await joinWaitlist(user, doctor);

  await createSlot(server, user, { doctor, startsInMinutes: 300 });
  await server.runJob(waitlistJob);
}

async function createPatientLinkBlock(server, user) {
  const child = await createChild(server, user);
  await createLinkedPatient(server, child);

  await unlinkPatient(server, child);
}

async function createConversation(server, user) {
  const child = await createChild(server, user);
  const { patientNumber } = await createLinkedPatient(server, child);
  const unit = await createAcceptingUnit(server, { ...child, patientNumber });

  await startConversation(child, { ...unit.subject, text: NOTE });
}

/** Fills every table of an account. Returns the identifiers and texts that only the account has. */
export async function createAccountData(server, user) {
  const relative = await createRelative(server, user);
  const pendingRelative = await createPendingRelative(server, user);
  await createRecords(server, relative);
  await revokeRelative(relative);
  await createPatientLinkBlock(server, user);
  await createConversation(server, user);

  await createRecords(server, user);
  await createTombstones(server, user);
  await createAttendedCall(server, user);
  await createWaitlistOffer(server, user);
  const request = await createPaidHomeCareRequest(server, user);

  await createBadge(server);
  await submitAttempt(user, await createQuiz(server, user));

  await user.api.callRoute(routes.updateUnitPreferences, { body: { weight: 'lb' } });

  const emailChange = await requestEmailCodes(server, user);

  const device = await registerDevice(user);
  await user.api.callRoute(routes.saveNotificationPreferences, {
    body: { mutedTypes: [], showsDetails: true },
  });

  return {
    ids: [user.userId, user.profileId, relative.profileId, pendingRelative.profileId],
    personalValues: [
      user.phone,
      user.email,
      emailChange.email,
      relative.name,
      relative.email,
      relative.identityNumber,
      pendingRelative.email,
      NOTE,
      request.address,
      device.token,
    ],
  };
}
