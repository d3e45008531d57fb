// A DocumentReference can arrive before its visit, or before the visit is held back.
import { routes } from '@portal/contract/route-table';
import { createUniqueCode } from '@portal/test-support/directory';
import { listDocuments } from '@portal/test-support/documents';
import {
  buildAttachment,
  buildDocumentReference,
  listLabReports,
  publishLabResources,
} from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from '../lab-results/lab-fixtures.ts';

const PDF = buildAttachment(createPdf());
const TEXT = buildAttachment('Rest for a week.', 'text/plain');
const RELEASE_AT = '2027-02-15T09:00';

const server = await getTestServer();

let user, visitCode;
beforeEach(async () => {
  user = await createLabUser(server);
  visitCode = createUniqueCode();
});

function buildVisitDocument(attachments, code = visitCode) {
  return buildDocumentReference({
    content: attachments.map((attachment) => ({ attachment })),
    context: { encounter: [{ reference: `Encounter/${code}` }] },
  });
}

async function saveVisit(fields = {}, patient = user) {
  await publishVisit(server, patient, { code: visitCode, ...fields });
  await server.runDueJobs();
}

async function listRecords() {
  return [...(await listDocuments(user)), ...(await listLabReports(user))];
}

describe.each([
  ['a file', PDF],
  ['a text', TEXT],
])('%s', (_name, attachment) => {
  test('is held back by a visit that arrives later', async () => {
    await user.publishResources(buildVisitDocument([attachment]));

    await saveVisit({ releaseAt: RELEASE_AT });

    expect(await listRecords()).toEqual([]);
  });

  test('is held back when its published visit gets a releaseAt', async () => {
    await saveVisit();
    await user.publishResources(buildVisitDocument([attachment]));

    await saveVisit({ releaseAt: RELEASE_AT });

    expect(await listRecords()).toEqual([]);
  });

  test('is held back by the visit that a correction names', async () => {
    const document = buildVisitDocument([attachment], (await publishVisit(server, user)).code);
    await user.publishResources(document);
    await user.publishResources({ ...buildVisitDocument([attachment]), id: document.id });

    await saveVisit({ releaseAt: RELEASE_AT });

    expect(await listRecords()).toEqual([]);
  });

  test('is held back after a correction that names no visit', async () => {
    const document = buildVisitDocument([attachment]);
    await user.publishResources(document);
    await user.publishResources({ ...document, description: 'Second', context: undefined });

    await saveVisit({ releaseAt: RELEASE_AT });

    expect(await listRecords()).toEqual([]);
  });

  test('is held back by the visit of the document that it replaces', async () => {
    const first = buildVisitDocument([attachment]);
    const relatesTo = [
      { code: 'replaces', target: { reference: `DocumentReference/${first.id}` } },
    ];
    await saveVisit({ releaseAt: RELEASE_AT });
    await user.publishResources(first);

    await user.publishResources(buildDocumentReference({ content: first.content, relatesTo }));

    expect(await listRecords()).toEqual([]);
  });

  test('is not released before its visit by an empty releaseAt', async () => {
    const document = buildVisitDocument([attachment]);
    await saveVisit({ releaseAt: RELEASE_AT });
    await user.publishResources(document);

    await publishLabResources(server, user.patientNumber, [document], { releaseAt: '' });

    expect(await listRecords()).toEqual([]);
  });

  test('keeps its own releaseAt when that of the visit has passed', async () => {
    await publishLabResources(server, user.patientNumber, [buildVisitDocument([attachment])], {
      releaseAt: RELEASE_AT,
    });

    await saveVisit({ releaseAt: '2027-01-01T09:00' });

    expect(await listRecords()).toEqual([]);
  });

  test('stays readable when its visit is not held back', async () => {
    await user.publishResources(buildVisitDocument([attachment]));

    await saveVisit();

    expect(await listRecords()).toHaveLength(1);
  });
});

test('a text is held back when it is sent again before the job of its visit', async () => {
  const document = buildVisitDocument([TEXT]);
  await user.publishResources(document);
  await saveVisit();
  await server.database
    .updateTable('visits')
    .set({ releaseAt: RELEASE_AT })
    .where('code', '=', visitCode)
    .execute();

  await user.publishResources(document);

  expect(await listRecords()).toEqual([]);
});

test('a visit lists each file that named it earlier', async () => {
  await user.publishResources(buildVisitDocument([PDF, buildAttachment('%PDF-1.4 second page')]));

  await saveVisit();

  const [{ id: visitId }] = await listVisits(user);
  const params = { profileId: user.profileId, visitId };
  expect((await user.api.callRoute(routes.getVisit, { params })).documents).toHaveLength(2);
});

test('a file is released together with its visit', async () => {
  await user.publishResources(buildVisitDocument([PDF]));
  await saveVisit({ releaseAt: RELEASE_AT });

  await saveVisit({ releaseAt: null });

  expect(await listRecords()).toHaveLength(1);
});

test("a file does not join another patient's visit", async () => {
  await user.publishResources(buildVisitDocument([PDF]));

  await saveVisit({ releaseAt: RELEASE_AT }, await createLabUser(server));

  expect(await listRecords()).toHaveLength(1);
});
