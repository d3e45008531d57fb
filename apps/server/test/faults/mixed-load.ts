import { randomUUID } from 'node:crypto';
import { ApiError } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { createLinkedUser } from '@portal/test-support/access-log';
import { bookSlot, cancelAppointment, createSlot } from '@portal/test-support/appointments';
import { createClinicalItem } from '@portal/test-support/clinical-lists';
import {
  closeConversation,
  createAcceptingUnit,
  replyToConversation,
  startConversation,
} from '@portal/test-support/conversations';
import { uploadDocument } from '@portal/test-support/documents';
import { buildMessage, buildObr, buildObx, buildPid } from '@portal/test-support/hl7';
import {
  createHomeCareRequest,
  createLabTest,
  payHomeCareRequest,
} from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { publishLabResources } from '@portal/test-support/lab-results';
import { mergePatients, publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { createTestClient } from '@portal/test-support/test-backend';
import { waitUntil } from '@portal/test-support/wait-until';
import { withdrawWaitlistEntry } from '@portal/test-support/waitlist';
import { buildResource } from '../features/clinical-lists/clinical-resources.ts';
import { postHl7 } from '../support/hl7-requests.ts';
import { postImport } from '../support/import-requests.ts';
import { buildSheet, buildWorkbook, XLSX_MEDIA_TYPE } from '../support/xlsx-files.ts';

const RETRYABLE_ERROR_CODES = ['network_unavailable', 'service_unavailable'];
const USER_COUNT = 8;
const MAX_ITERATION_COUNT = 100;

export const UPLOADED_PDF = createPdf({ sizeBytes: 300_000 });

/** Creates a user with a slot of their own, and a unit that takes their questions. */
async function createLoadUser(server) {
  const user = await createLinkedUser(server);
  const { doctorId } = await createSlot(server, user);
  const { code: testCode } = await createLabTest(server);
  const { subject } = await createAcceptingUnit(server, user);
  return { ...user, doctorId, testCode, subject, acknowledgedIds: [] as string[] };
}

/** Throws the `ApiError` of a failed request, as the API client does. */
async function sendHl7Message(server, message: string) {
  const { status, text } = await postHl7(server, message);
  if (status !== 200) throw new ApiError(JSON.parse(text).code, text);

  return text;
}

async function importMedicationWorkbook(server, { patientNumber }, id: string) {
  const sheet = buildSheet([
    ['code', 'patientNumber', 'name', 'status'],
    [id, patientNumber, id, 'active'],
  ]);
  const { status, body } = await postImport(
    server,
    routes.importMedications.collection,
    XLSX_MEDIA_TYPE,
    buildWorkbook([sheet]),
  );
  if (status !== 200) throw new ApiError(body.code, body.message);

  return body;
}

/**
 * Each user repeatedly books, records an entry and an allergy, uploads, orders home care and pays,
 * joins a waitlist and asks a question. The hospital replies, and sends a result by HL7, a medicine in
 * a workbook and a condition in a FHIR bundle, for a duplicate patient that it then merges.
 * The records of an iteration share one id, which is the name of the hospital's three. A request that
 * fails transiently is repeated on the other process, as a load balancer, the app's Retry and an
 * integration engine would do.
 */
export async function startMixedLoad({ servers }) {
  const users = await Promise.all(
    Array.from({ length: USER_COUNT }, () => createLoadUser(servers[0])),
  );
  const counts = { attemptCount: 0, retryCount: 0, iterationCount: 0 };
  let isStopping = false;

  function sendUntilAcknowledged(user, sendRequest) {
    return waitUntil(async () => {
      const server = servers[counts.attemptCount++ % servers.length];
      const response = await sendRequest(server, {
        ...user,
        api: createTestClient(server.url, user.token),
      }).catch((error) => {
        if (error instanceof ApiError && !RETRYABLE_ERROR_CODES.includes(error.code)) throw error;
      });

      if (!response) counts.retryCount += 1;
      return response;
    });
  }

  async function joinAndLeaveWaitlist(user, id: string) {
    const body = { id, doctorId: user.doctorId, kind: 'inPerson' };

    await sendUntilAcknowledged(user, (_server, { api, profileId }) =>
      api.callRoute(routes.joinWaitlist, { params: { profileId }, body }),
    );
    await sendUntilAcknowledged(user, (_server, client) => withdrawWaitlistEntry(client, { id }));
  }

  async function askAndAnswerQuestion(user, id: string) {
    const reply = { id: randomUUID() };

    await sendUntilAcknowledged(user, (_server, client) =>
      startConversation(client, { ...user.subject, id }),
    );
    await sendUntilAcknowledged(user, (server) =>
      replyToConversation(server, { id }, reply).then(() => true),
    );
    // The closure keeps the user below the limit of open conversations.
    await sendUntilAcknowledged(user, (server) =>
      closeConversation(server, { id }).then(() => true),
    );
  }

  async function publishAndMergeCondition(user, id: string) {
    const duplicate = { patientNumber: id };
    const condition = buildResource('Condition', { id, code: { text: id } });

    await sendUntilAcknowledged(user, (server) => publishPatient(server, duplicate));
    await sendUntilAcknowledged(user, (server) => publishLabResources(server, id, [condition]));
    await sendUntilAcknowledged(user, (server) => mergePatients(server, user, duplicate));
  }

  async function runIteration(user) {
    const id = randomUUID();
    const sendAsUser = (sendRequest) => sendUntilAcknowledged(user, sendRequest);

    const { slot } = await sendAsUser((_server, { api }) =>
      api.callRoute(routes.findEarliestSlot, {
        query: { doctorId: user.doctorId, kind: 'inPerson' },
      }),
    );
    await sendAsUser((_server, client) => bookSlot(client, slot, id));
    // The cancellation keeps the user below the limit of upcoming appointments.
    await sendAsUser((_server, client) => cancelAppointment(client, { id }));
    await sendAsUser((server, client) =>
      createIndicatorEntry(server, client, { id, type: 'pulse', value: 72 }),
    );
    await sendAsUser((server, client) =>
      uploadDocument(server, client, { id, content: UPLOADED_PDF }),
    );
    await sendAsUser((server, client) =>
      createHomeCareRequest(server, client, {
        id,
        type: 'customPackage',
        testCodes: [user.testCode],
      }),
    );
    await sendAsUser(
      async (_server, client) => (await payHomeCareRequest(client, { id })).status === 'succeeded',
    );
    await sendAsUser((_server, client) => createClinicalItem(client, 'allergy', { id, name: id }));
    await joinAndLeaveWaitlist(user, id);
    await askAndAnswerQuestion(user, id);

    const message = buildMessage('ORU^R01', [
      buildPid(user),
      buildObr({ 3: id, 4: `PANEL^${id}` }),
      buildObx(),
    ]);
    await sendAsUser((server) => sendHl7Message(server, message));
    await sendAsUser((server) => importMedicationWorkbook(server, user, id));
    await publishAndMergeCondition(user, id);

    user.acknowledgedIds.push(id);
    counts.iterationCount += 1;
  }

  async function runUser(user) {
    while (!isStopping && user.acknowledgedIds.length < MAX_ITERATION_COUNT)
      await runIteration(user);
  }
  const completion = Promise.all(users.map(runUser));

  return {
    users,
    counts,

    /** Resolves when the users have completed two more iterations each, on average. */
    waitForProgress: () => {
      const expectedCount = counts.iterationCount + 2 * USER_COUNT;
      return Promise.race([
        completion,
        waitUntil(() => counts.iterationCount >= expectedCount, 60_000),
      ]);
    },

    stop: () => {
      isStopping = true;
      return completion;
    },
  };
}
