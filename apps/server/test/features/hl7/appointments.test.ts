import { cancelAppointment, createAppointment } from '@portal/test-support/appointments';
import { createDoctor, createUniqueCode } from '@portal/test-support/directory';
import { createCaregiver } from '@portal/test-support/family';
import { buildMessage, buildPid, buildSegment } from '@portal/test-support/hl7';
import { listAppointments } from '@portal/test-support/hospital-appointments';
import { listInboxItems } from '@portal/test-support/notifications';
import { beforeEach, describe, expect, test } from 'vitest';
import { applyMessages, matchRefusal, sendMessage } from '../../support/hl7-requests.ts';
import { getTestServer } from '../../support/test-server.ts';
import { buildNote, buildTime, createPatientUser, listPermutations } from './hl7-fixtures.ts';

const STARTS_AT = '2027-01-14T10:00:00+03:00';
const PAST_TIMING = '^^^202701081000^202701081030';

const server = await getTestServer();
let patient, doctor, code;

beforeEach(async () => {
  patient = await createPatientUser(server);
  doctor = await createDoctor(server);
  code = createUniqueCode();
});

function buildAip(staffCode, fields = {}) {
  return buildSegment('AIP', { 3: `${staffCode}^Test^Doctor`, ...fields });
}

function buildSiu(
  event,
  { fields = {}, segments = [], staff = [buildAip(doctor.code)], sentAt = '1000' } = {},
) {
  const sch = buildSegment('SCH', {
    1: 'PLACER-1',
    2: code,
    11: '^^^202701141000^202701141030',
    ...fields,
  });
  return buildMessage(`SIU^${event}`, [sch, buildPid(patient), ...segments, ...staff], {
    7: buildTime(sentAt),
  });
}

async function listAllAppointments() {
  return [...(await listAppointments(patient)), ...(await listAppointments(patient, 'past'))];
}

test('S12 books an appointment', async () => {
  await applyMessages(server, [buildSiu('S12')]);

  expect(await listAllAppointments()).toMatchObject([
    {
      status: 'booked',
      kind: 'inPerson',
      startsAt: STARTS_AT,
      endsAt: '2027-01-14T10:30:00+03:00',
      doctor: { name: doctor.name },
    },
  ]);
});

describe('?selfOnly=true', () => {
  const options = { query: 'selfOnly=true' };

  test('hides a new appointment from a caregiver, without a notification', async () => {
    const caregiver = await createCaregiver(server, patient);

    await applyMessages(server, [buildSiu('S12')], options);

    expect([await listAppointments(caregiver), await listInboxItems(caregiver)]).toEqual([[], []]);
  });

  test('is not lifted by a delayed message', async () => {
    const caregiver = await createCaregiver(server, patient);
    await applyMessages(server, [buildSiu('S14', { sentAt: '1100' })], options);

    await applyMessages(server, [buildSiu('S12')], { query: 'selfOnly=false' });

    expect(await listAppointments(caregiver)).toEqual([]);
  });

  test('applies also in a delayed message', async () => {
    const caregiver = await createCaregiver(server, patient);
    await applyMessages(server, [buildSiu('S14', { sentAt: '1100' })], { query: 'selfOnly=false' });

    await applyMessages(server, [buildSiu('S12')], options);

    expect(await listAppointments(caregiver)).toEqual([]);
  });

  test('hides the appointment of a repeated message', async () => {
    const caregiver = await createCaregiver(server, patient);
    const message = buildSiu('S12');
    await applyMessages(server, [message]);

    await applyMessages(server, [message], options);

    expect(await listAppointments(caregiver)).toEqual([]);
  });
});

test('?releaseAt= is refused, because it cannot hold back an appointment', async () => {
  const options = { query: 'releaseAt=2027-01-13T09:00' };

  expect(await sendMessage(server, buildSiu('S12'), options)).toMatchObject(matchRefusal('SCH-2'));
});

test('S13 moves the appointment with the same SCH-2', async () => {
  await applyMessages(server, [
    buildSiu('S12'),
    buildSiu('S13', { fields: { 1: 'PLACER-2', 11: '^^^202701150900^202701150920' } }),
  ]);

  expect(await listAllAppointments()).toMatchObject([{ startsAt: '2027-01-15T09:00:00+03:00' }]);
});

test.each([
  [
    'TQ1-7 and TQ1-8',
    {},
    [buildSegment('TQ1', { 7: '202701141200', 8: '202701141245' })],
    '12:00',
    '12:45',
  ],
  [
    'TQ1-7 and SCH-9',
    { 9: '20', 10: 'MIN' },
    [buildSegment('TQ1', { 7: '202701141200' })],
    '12:00',
    '12:20',
  ],
  ['SCH-11 before AIS-4', {}, [buildSegment('AIS', { 4: '202701141500' })], '10:00', '10:30'],
  [
    'AIS-4 and AIS-7',
    { 11: '' },
    [buildSegment('AIS', { 4: '202701141500', 7: '1', 8: 'h' })],
    '15:00',
    '16:00',
  ],
  [
    'a duration without a unit, in seconds',
    { 9: '900', 11: '^^^202701141000' },
    [],
    '10:00',
    '10:15',
  ],
  ['SCH-11.3', { 11: '^^M40^202701141000' }, [], '10:00', '10:40'],
  ['another offset', { 11: '^^^202701141000+0100^202701141030+0100' }, [], '12:00', '12:30'],
])('reads the period from %s', async (_name, fields, segments, startTime, endTime) => {
  await applyMessages(server, [buildSiu('S12', { fields, segments })]);

  expect(await listAllAppointments()).toMatchObject([
    { startsAt: `2027-01-14T${startTime}:00+03:00`, endsAt: `2027-01-14T${endTime}:00+03:00` },
  ]);
});

test.each([
  ['S15', 'Booked', 'cancelled'],
  ['S17', 'Booked', 'cancelled'],
  ['S26', 'Booked', 'noShow'],
  ['S14', 'Cancelled', 'cancelled'],
  ['S14', 'Waitlist', 'cancelled'],
  ['S14', 'Noshow', 'noShow'],
  ['S14', 'Complete', 'completed'],
])('%s with SCH-25=%s gives the status %s', async (event, statusCode, status) => {
  await applyMessages(server, [
    buildSiu('S12', { fields: { 11: PAST_TIMING } }),
    buildSiu(event, { fields: { 11: PAST_TIMING, 25: statusCode } }),
  ]);

  expect(await listAllAppointments()).toMatchObject([{ status, isAttendanceUnconfirmed: false }]);
});

test('S15 needs only SCH-2', async () => {
  await applyMessages(server, [
    buildSiu('S12'),
    buildMessage('SIU^S15', [buildSegment('SCH', { 2: code })]),
  ]);

  expect(await listAllAppointments()).toMatchObject([{ status: 'cancelled', startsAt: STARTS_AT }]);
});

test('S14 without a status leaves an appointment cancelled', async () => {
  await applyMessages(server, [buildSiu('S12'), buildSiu('S15'), buildSiu('S14')]);

  expect(await listAllAppointments()).toMatchObject([{ status: 'cancelled' }]);
});

test.each(listPermutations([0, 1, 2]))(
  'a booking, a move and a cancellation arrive as %i, %i, %i',
  async (...indexes) => {
    const fields = { 11: '^^^202701150900^202701150920' };
    const messages = [
      buildSiu('S12'),
      buildSiu('S13', { fields, sentAt: '1100' }),
      buildSiu('S15', { fields, sentAt: '1200' }),
    ];

    await applyMessages(
      server,
      indexes.map((index) => messages[index]),
    );

    expect(await listAllAppointments()).toMatchObject([
      { status: 'cancelled', startsAt: '2027-01-15T09:00:00+03:00' },
    ]);
  },
);

test('an entry of a waiting list is no appointment', async () => {
  await applyMessages(server, [buildSiu('S12', { fields: { 25: 'Waitlist' } })]);

  expect(await listAllAppointments()).toEqual([]);
});

test('the doctor is the first published one that the message does not remove', async () => {
  const removedDoctor = await createDoctor(server, { name: 'Removed Doctor' });
  const staff = [
    buildAip('TECHNICIAN'),
    buildAip(removedDoctor.code, { 2: 'D' }),
    buildAip(doctor.code),
  ];

  await applyMessages(server, [buildSiu('S12', { staff })]);

  expect(await listAllAppointments()).toMatchObject([{ doctor: { name: doctor.name } }]);
});

test('only a note of type PI is shown as instructions', async () => {
  const segments = [buildNote('Unpaid invoice'), buildNote('Do not eat for 8 hours.', { 4: 'PI' })];

  await applyMessages(server, [buildSiu('S12', { segments })]);

  expect(await listAllAppointments()).toMatchObject([{ instructions: 'Do not eat for 8 hours.' }]);
});

test('SCH-8=VIDEO books a video appointment', async () => {
  await applyMessages(server, [buildSiu('S12', { fields: { 8: 'VIDEO' } })]);

  expect(await listAllAppointments()).toMatchObject([{ kind: 'video' }]);
});

test.each([
  ['SCH-2', { fields: { 1: '', 2: '' } }],
  ['SCH-9: Expected a duration or an end', { fields: { 11: '^^^202701141000' } }],
  ['SCH-9: Expected a duration from one minute', { fields: { 9: '30', 11: '^^^202701141000' } }],
  ['SCH-11: Expected the start and end', { fields: { 11: '' } }],
  ['SCH-11: Expected a time of day', { fields: { 11: '^^^20270114^20270114' } }],
  ['SCH-11: Expected an end within a day', { fields: { 11: '^^^202701141000^202701151030' } }],
  ['SCH-25', { fields: { 25: 'IPTAL' } }],
  ['AIP-3: Expected the doctor', { staff: [] }],
  ['AIP-3: doctorCode', { staff: [buildAip('UNKNOWN')] }],
])('refuses a booking with "%s"', async (text, options) => {
  expect(await sendMessage(server, buildSiu('S12', options))).toMatchObject(matchRefusal(text));
  expect(await listAllAppointments()).toEqual([]);
});

describe('a booking from the app', () => {
  test('that comes back with the same doctor and start stays one video appointment', async () => {
    const { id } = await createAppointment(server, patient, {
      doctor,
      kind: 'video',
      startsAt: STARTS_AT,
    });

    await applyMessages(server, [buildSiu('S12', { fields: { 8: 'NORMAL' } })]);

    expect(await listAllAppointments()).toMatchObject([{ id, kind: 'video' }]);
  });

  test('is moved by its id in SCH-1', async () => {
    const { id } = await createAppointment(server, patient, {
      doctor,
      startsAt: '2027-01-13T09:00:00+03:00',
    });

    await applyMessages(server, [buildSiu('S13', { fields: { 1: id } })]);

    expect(await listAllAppointments()).toMatchObject([{ id, startsAt: STARTS_AT }]);
  });

  test('that is overbooked gives a warning in the ACK', async () => {
    await createAppointment(server, await createPatientUser(server), {
      doctor,
      startsAt: STARTS_AT,
    });

    expect(await sendMessage(server, buildSiu('S12'))).toMatchObject({
      code: 'AA',
      message: expect.stringContaining('cause=doctorOverlap'),
    });
  });
});

test("a resend with a new header does not undo the patient's cancellation", async () => {
  await applyMessages(server, [buildSiu('S12')]);
  await cancelAppointment(patient, (await listAllAppointments())[0]);

  await applyMessages(server, [buildSiu('S12', { sentAt: '1100' })]);

  expect(await listAllAppointments()).toMatchObject([{ status: 'cancelled' }]);
});
