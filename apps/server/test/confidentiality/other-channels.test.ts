import { createAppointment } from '@portal/test-support/appointments';
import { createDoctor, createUniqueCode } from '@portal/test-support/directory';
import { createCaregiver } from '@portal/test-support/family';
import { createHomeCareRequest } from '@portal/test-support/home-care';
import { listInboxItems, registerDevice } from '@portal/test-support/notifications';
import { saveSharingSelection } from '@portal/test-support/sharing';
import { createClinician } from '@portal/test-support/video-calls';
import { beforeEach, describe, expect, test } from 'vitest';
import { releaseJob } from '../../src/notifications/record-changes.ts';
import { createLabUser } from '../features/lab-results/lab-fixtures.ts';
import { openLiveEventSocket } from '../support/live-event-socket.ts';
import { getDownloadUrl } from '../support/stored-documents.ts';
import { getTestServer } from '../support/test-server.ts';
import { publishRecordSet } from './record-set.ts';

const server = await getTestServer();
const { code: doctorCode } = await createDoctor(server);

let patient;
let caregiver;
beforeEach(async () => {
  patient = await createLabUser(server);
  caregiver = await createCaregiver(server, patient);
});

describe.each([{ selfOnly: true }, { releaseAt: '2027-01-12T09:00' }])(
  'records with %j',
  (restrictions) => {
    test('send a caregiver no live event', async () => {
      const { messages } = await openLiveEventSocket(server, caregiver.token);

      await publishRecordSet(server, patient, { doctorCode, restrictions });
      await createHomeCareRequest(server, caregiver);

      await expect.poll(() => messages).toMatchObject([{ type: 'ready' }, { topic: 'homeCare' }]);
    });

    test('send a caregiver no push', async () => {
      const device = await registerDevice(caregiver);

      await publishRecordSet(server, patient, { doctorCode, restrictions });
      await server.runJob(releaseJob);

      expect(server.pushSender.listMessages(device)).toEqual([]);
    });
  },
);

describe('records that become selfOnly', () => {
  let code;
  let ids;
  beforeEach(async () => {
    code = createUniqueCode();
    ids = await publishRecordSet(server, patient, { code, doctorCode });
  });

  function restrictRecords() {
    return publishRecordSet(server, patient, {
      code,
      doctorCode,
      restrictions: { selfOnly: true },
    });
  }

  async function shareRecords() {
    const appointment = await createAppointment(server, caregiver, {
      kind: 'video',
      startsInMinutes: 5,
    });
    await saveSharingSelection(
      { user: caregiver, appointment },
      { documentIds: [ids.documentId], labReportIds: [ids.reportId] },
    );

    return createClinician(server, appointment);
  }

  test("leave a caregiver's inbox", async () => {
    await restrictRecords();

    expect(await listInboxItems(caregiver)).toEqual([]);
  });

  test("end a caregiver's download URL", async () => {
    const url = await getDownloadUrl(caregiver, { id: ids.documentId });

    await restrictRecords();

    expect(await fetch(url)).toMatchObject({ status: 404 });
  });

  test("leave a caregiver's call", async () => {
    const clinician = await shareRecords();

    await restrictRecords();

    expect(await clinician.listSharedItems()).toMatchObject({ documents: [], labReports: [] });
  });

  test('end the download URL of that call', async () => {
    const { documents } = await (await shareRecords()).listSharedItems();

    await restrictRecords();

    expect(await fetch(documents[0].url)).toMatchObject({ status: 404 });
  });
});
