import { bookSlot, cancelAppointment, getAppointment } from '@portal/test-support/appointments';
import { createDoctor, createUnit } from '@portal/test-support/directory';
import { importAppointments, listAppointments } from '@portal/test-support/hospital-appointments';
import { createClinician } from '@portal/test-support/video-calls';
import { listVisits, publishVisit } from '@portal/test-support/visits';
import { joinWaitlist, listWaitlistEntries } from '@portal/test-support/waitlist';
import { beforeEach, describe, expect, test } from 'vitest';
import { importJson } from '../../../support/import-requests.ts';
import { getTestServer } from '../../../support/test-server.ts';
import {
  createCaregiver,
  createLinkedUser,
  createSchedule,
  listInboxTitles,
} from './schedule-fixtures.ts';

const server = await getTestServer();

let user;
beforeEach(async () => {
  user = await createLinkedUser(server);
});

describe('when a doctor moves to another unit', () => {
  let schedule, caregiver;
  beforeEach(async () => {
    const { code: unitCode } = await createUnit(server, { confidential: true });
    schedule = await createSchedule(server, user, { unitCode });
    caregiver = await createCaregiver(server, user.patient);
  });

  async function moveDoctor() {
    const unit = await createUnit(server);
    await importJson(server, 'doctors', [{ code: schedule.doctor.code, unitCode: unit.code }]);
    return unit;
  }

  test('an upcoming appointment follows, with a notification', async () => {
    const appointment = await bookSlot(user, schedule.slots[0]);

    const { name } = await moveDoctor();

    expect(await getAppointment(user, appointment)).toMatchObject({ unit: { name } });
    expect(await listInboxTitles(user)).toEqual(['The hospital changed your appointment']);
  });

  test('a past appointment keeps its unit', async () => {
    await importAppointments(server, [schedule.buildRow({ date: '2026-12-01' })]);
    const appointments = await listAppointments(user, 'past');

    await moveDoctor();

    expect(await listAppointments(user, 'past')).toMatchObject([{ unit: appointments[0].unit }]);
  });

  test('an appointment from a confidential unit stays hidden from a caregiver', async () => {
    await bookSlot(user, schedule.slots[0]);

    await moveDoctor();

    expect([await listAppointments(caregiver), await listInboxTitles(caregiver)]).toEqual([[], []]);
  });

  test('a visit that is sent again with an empty unitCode stays in the confidential unit', async () => {
    const fields = { doctorCode: schedule.doctor.code, unitCode: null };
    const visit = await publishVisit(server, user.patient, fields);
    await moveDoctor();

    await publishVisit(server, user.patient, visit);

    expect(await listVisits(caregiver)).toEqual([]);
  });
});

describe('when a doctor moves to a confidential unit', () => {
  let doctor, caregiver;
  beforeEach(async () => {
    doctor = await createDoctor(server);
    caregiver = await createCaregiver(server, user.patient);
  });

  async function moveDoctor() {
    const { code: unitCode } = await createUnit(server, { confidential: true });
    await importJson(server, 'doctors', [{ code: doctor.code, unitCode }]);
  }

  test('a visit that is sent again with an empty unitCode follows', async () => {
    const visit = await publishVisit(server, user.patient, {
      doctorCode: doctor.code,
      unitCode: null,
    });
    await moveDoctor();

    await publishVisit(server, user.patient, visit);

    expect(await listVisits(caregiver)).toEqual([]);
  });

  test('a waitlist entry follows', async () => {
    await joinWaitlist(user, doctor);

    await moveDoctor();

    expect(await listWaitlistEntries(caregiver)).toEqual([]);
  });
});

describe('another doctor at the same time', () => {
  async function publishRow(fields = {}) {
    const row = (await createSchedule(server, user)).buildRow(fields);
    await importAppointments(server, [row]);
    return (await listAppointments(user))[0];
  }

  async function replaceDoctor({ code }) {
    return importAppointments(server, [{ code, doctorCode: (await createDoctor(server)).code }]);
  }

  test("keeps the patient's cancellation, and reports a clash", async () => {
    const appointment = await cancelAppointment(user, await publishRow());

    const { clashes } = await replaceDoctor(appointment);

    expect(await getAppointment(user, appointment)).toMatchObject({ status: 'cancelled' });
    expect(clashes).toMatchObject([{ cause: 'alreadyCancelled' }]);
  });

  test("ends the previous doctor's call link", async () => {
    const appointment = await publishRow({ kind: 'video' });
    const clinician = await createClinician(server, appointment);

    await replaceDoctor(appointment);

    await expect(clinician.listSharedItems()).rejects.toMatchObject({ code: 'not_found' });
  });
});
