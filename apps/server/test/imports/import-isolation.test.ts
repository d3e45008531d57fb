import { once } from 'node:events';
import { request } from 'node:http';
import { MAX_IMPORT_BYTES } from '@portal/contract/import-route';
import { routes } from '@portal/contract/route-table';
import { buildMessage, buildPid } from '@portal/test-support/hl7';
import {
  buildAttachment,
  buildBundle,
  buildObservation,
  buildReport,
  listLabReports,
} from '@portal/test-support/lab-results';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { publishPatient } from '@portal/test-support/patients';
import { createPdf } from '@portal/test-support/pdf';
import { sql } from 'kysely';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { MAX_INLINE_BYTES } from '../../src/imports/importer.ts';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { sendMessage } from '../support/hl7-requests.ts';
import { runDuringBulkImports } from '../support/import-locks.ts';
import { postImport } from '../support/import-requests.ts';
import { countBlockedConnections } from '../support/row-locks.ts';
import { listStoredFiles } from '../support/stored-documents.ts';
import { getTestServer } from '../support/test-server.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

function postBundle(resources, byteCount = 0) {
  const body = JSON.stringify(buildBundle(user.patientNumber, resources)).padEnd(byteCount);
  return postImport(server, 'fhir-bundles', 'application/json', body);
}

function postLargeBundle(...resources) {
  return postBundle(resources, MAX_INLINE_BYTES + 1);
}

function waitForBlockedConnections(expectedCount: number) {
  return expect.poll(() => countBlockedConnections(server.database)).toBe(expectedCount);
}

describe('an import in the thread', () => {
  test('stores its files', async () => {
    const pdf = createPdf();

    await postLargeBundle(buildReport([], { presentedForm: [buildAttachment(pdf)] }));

    const [{ attachments }] = await listLabReports(user);
    const { fileKey } = await server.database
      .selectFrom('documents')
      .select('fileKey')
      .where('id', '=', attachments[0].id)
      .executeTakeFirstOrThrow();
    const file = await server.dependencies.fileStorage.openFile(fileKey);
    expect(Buffer.concat(await file.toArray())).toEqual(pdf);
  });

  test('leaves no file when it is refused', async () => {
    const previousFiles = await listStoredFiles(server);
    const report = buildReport([], { presentedForm: [buildAttachment(createPdf())] });

    const { body } = await postLargeBundle(report, { resourceType: 'Appointment', id: 'invalid' });

    expect(body.errors).toContainEqual(expect.objectContaining({ row: 3 }));
    expect(await listStoredFiles(server)).toEqual(previousFiles);
  });

  test('enqueues its pushes', async () => {
    const device = await registerDevice(user);

    await postLargeBundle(buildObservation({ effectiveDateTime: '2027-01-11' }));
    await server.runDueJobs();

    expect(server.pushSender.listMessages(device)).toHaveLength(1);
  });

  test("uses the server's clock", async () => {
    await postLargeBundle(buildObservation({ effectiveDateTime: '2027-01-11' }));

    expect(await listInboxItems(user)).toMatchObject([
      { createdAt: expect.stringMatching(/^2027-01-11T09:00/) },
    ]);
  });

  test('gives 503 when its connection is lost', async () => {
    const { status } = await runDuringBulkImports(server, user, async () => {
      const response = postLargeBundle(buildObservation());
      await waitForBlockedConnections(1);

      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'
      `.execute(server.database);
      return response;
    });

    expect(status).toBe(503);
  });
});

describe('while 12 small and 12 large bundles wait for another import', () => {
  async function runDuringBacklog(action) {
    let responses;

    await runDuringBulkImports(server, user, async () => {
      responses = Array.from({ length: 12 }).flatMap(() => [postBundle([]), postLargeBundle()]);
      await waitForBlockedConnections(3);
      await action();
    });
    return Promise.all(responses);
  }

  test('a patient gets Home', async () => {
    await runDuringBacklog(async () => {
      const summary = await user.api.callRoute(routes.getHomeSummary, {
        params: { profileId: user.profileId },
      });

      expect(summary.unreadCount).toBe(0);
    });
  });

  test("another patient's import and HL7 message are applied", async () => {
    await runDuringBacklog(async () => {
      const message = buildMessage('ADT^A08', [buildPid(await publishPatient(server))]);

      expect(await sendMessage(server, message)).toMatchObject({ code: 'AA' });
    });
  });

  test('each of them is imported afterwards', async () => {
    const responses = await runDuringBacklog(() => undefined);

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(24);
  });
});

describe('while 40 MiB of imports are being received', () => {
  let uploads;

  /** Sends the headers and no body. */
  async function startUpload() {
    const upload = request(server.url + routes.importPatients.path, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${server.configuration.BACK_OFFICE_API_KEY}`,
        'content-type': 'text/csv',
        'content-length': MAX_IMPORT_BYTES,
        expect: '100-continue',
      },
    }).on('error', () => undefined);
    const response = new Promise((resolve) => upload.on('response', resolve));
    onTestFinished(() => upload.destroy());

    await once(upload, 'continue');
    return { response, abort: () => upload.destroy() };
  }

  beforeEach(async () => {
    uploads = await Array.fromAsync({ length: 4 }, startUpload);
  });

  test('another import gets 503 with Retry-After before it sends its body', async () => {
    const { response } = await startUpload();

    expect(await response).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
  });

  test('an HL7 message is applied', async () => {
    expect(await sendMessage(server, buildMessage('ADT^A08', [buildPid(user)]))).toMatchObject({
      code: 'AA',
    });
  });

  test('an aborted upload admits another import', async () => {
    uploads[0].abort();

    await expect.poll(() => postBundle([])).toMatchObject({ status: 200 });
  });
});
