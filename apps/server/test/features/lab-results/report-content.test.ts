import { routes } from '@portal/contract/route-table';
import {
  buildCodedConcept,
  buildLoincConcept,
  buildObservation,
  buildReport,
  listLabReports,
  publishLabReport,
} from '@portal/test-support/lab-results';
import { beforeEach, describe, expect, test } from 'vitest';
import { getTestServer } from '../../support/test-server.ts';
import { createLabUser } from './lab-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLabUser(server);
});

describe('categories', () => {
  test('gives a timeline item the category of its report', async () => {
    await user.publishResources(buildReport([], { category: [buildCodedConcept('RAD')] }));

    const { items } = await user.api.callRoute(routes.listTimeline, {
      params: { profileId: user.profileId },
      query: {},
    });

    expect(items).toMatchObject([{ kind: 'labReport', type: 'imaging' }]);
  });

  test('imports a report and values with no category', async () => {
    await publishLabReport(server, user.patientNumber, [{ category: undefined }], {
      category: undefined,
    });

    expect(await listLabReports(user)).toMatchObject([{ category: 'laboratory', valueCount: 1 }]);
  });

  test.each(['26436-6', '18719-5'])('imports the LOINC category %s as one report', async (code) => {
    await publishLabReport(server, user.patientNumber, Array(18).fill({}), {
      category: [buildLoincConcept(code, 'Studies')],
    });

    expect(await listLabReports(user)).toMatchObject([{ category: 'laboratory', valueCount: 18 }]);
  });

  test.each([
    ['SP', 'pathology'],
    ['CP', 'pathology'],
    ['PAT', 'pathology'],
    ['GE', 'genetics'],
    ['RAD', 'imaging'],
    ['EC', 'other'],
  ])('imports the category %s as %s', async (code, category) => {
    await user.publishResources(
      buildReport([], { category: [buildCodedConcept(code)], conclusion: 'No abnormality' }),
    );

    expect(await listLabReports(user)).toMatchObject([{ category, conclusion: 'No abnormality' }]);
  });
});

describe('text', () => {
  test('shows conclusionCode after the conclusion', async () => {
    const conclusionCode = [{ coding: [{ code: '1', display: 'Tubular adenoma' }] }];

    await user.publishResources(buildReport([], { conclusion: 'Fully excised', conclusionCode }));

    expect(await listLabReports(user)).toMatchObject([
      { conclusion: 'Fully excised\nTubular adenoma' },
    ]);
  });

  test('shows the narrative of a report that has no other content', async () => {
    const text = { status: 'generated', div: '<div><p>Sample adequate<br/>No atypia</p></div>' };

    await user.publishResources(buildReport([], { text }));

    expect(await listLabReports(user)).toMatchObject([{ narrative: 'Sample adequate\nNo atypia' }]);
  });

  test.each([
    ['generated', null],
    ['additional', 'Fasting'],
  ])('beside values, a narrative with status=%s gives %s', async (status, narrative) => {
    await publishLabReport(server, user.patientNumber, [{}], {
      text: { status, div: '<div>Fasting</div>' },
    });

    expect(await listLabReports(user)).toMatchObject([{ narrative }]);
  });
});

describe('a result that is not in the bundle', () => {
  const glucose = buildObservation();
  const sodium = buildObservation({ code: { text: 'Sodium' }, category: undefined });
  const report = buildReport([sodium, glucose]);

  test('gives the sender a warning', async () => {
    const { warnings } = await user.publishResources(report, glucose);

    expect(warnings).toEqual([
      { row: 2, field: 'result', message: expect.stringContaining(sodium.id) },
    ]);
  });

  test('marks the report as incomplete', async () => {
    await user.publishResources(report, glucose);

    expect(await listLabReports(user)).toMatchObject([{ valueCount: 1, isIncomplete: true }]);
  });

  test('joins the report when it arrives', async () => {
    await user.publishResources(report, glucose);

    await user.publishResources(sodium);

    expect(await listLabReports(user)).toMatchObject([
      { values: [{ name: 'Sodium' }, { name: 'Glucose' }], isIncomplete: false },
    ]);
  });

  test('takes the date of the report when it arrives without one', async () => {
    await user.publishResources(report, glucose);

    await user.publishResources({ ...sodium, effectiveDateTime: undefined });

    const [{ values }] = await listLabReports(user);
    expect(values[0]).toMatchObject({ name: 'Sodium', effectiveAt: report.effectiveDateTime });
  });

  test('stays in an amended report when it is stored', async () => {
    await user.publishResources(report, sodium, glucose);

    await user.publishResources({ ...report, status: 'amended' });

    expect(await listLabReports(user)).toMatchObject([{ status: 'amended', valueCount: 2 }]);
  });
});
