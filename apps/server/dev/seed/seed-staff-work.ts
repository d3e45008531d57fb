import { createApiClient } from '@portal/contract/api-client';
import { addDays } from '@portal/contract/calendar-dates';
import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import sharp from 'sharp';
import { isUserDeleted } from '../../src/access/deleted-user-repository.ts';
import { createSession } from '../../src/access/sessions.ts';
import type { Database } from '../../src/database/database.ts';
import { requireRecord } from '../../src/http/require-record.ts';
import { findSelfProfile } from '../../src/profiles/profile-repository.ts';
import { insertUserIfAbsent } from '../../src/profiles/user-repository.ts';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import { SAMPLE_DOCTORS } from './sample-directory.ts';
import type { SeedContext } from './seed-context.ts';

/** The simulator leaves this request to the console. */
export const SAMPLE_FORM_REQUEST_ID = deriveUuid('home-care:form');

const FORM_SENDER_PHONE = '+905550000003';
const FORM_SENDER = {
  name: 'Nermin Aksoy',
  birthDate: '1951-08-23',
  identityNumber: '10000000900',
};

const FORM_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="840" height="1188"
    font-family="sans-serif" font-size="32">
  <rect width="840" height="1188" fill="#fbf9f2"/>
  <text x="70" y="130" font-size="44" font-weight="bold">Laboratory request</text>
  <text x="70" y="220">Patient: ${FORM_SENDER.name}</text>
  <text x="70" y="340">1. Complete blood count</text>
  <text x="70" y="400">2. Ferritin</text>
  <text x="70" y="460">3. Vitamin B12</text>
  <text x="70" y="1100" font-size="24">Sample data. This is not a medical record.</text>
</svg>`;

const PATIENTS = [
  { ...FORM_SENDER, hour: '09' },
  { name: 'Yusuf Kaplan', birthDate: '1968-02-11', hour: '09' },
  { name: 'Elvan Şimşek', birthDate: '1990-11-30', hour: '10' },
  { name: 'Hasan Güneş', birthDate: '1944-05-06', hour: '11' },
  { name: 'İrem Polat', birthDate: '1983-07-19', hour: '14' },
  { name: 'Tolga Erdem', birthDate: '1975-12-02', hour: '15' },
].map((patient, index) => ({
  patientNumber: `P-900${index}`,
  identityNumber: `1000000090${index}`,
  doctorCode: SAMPLE_DOCTORS[index]?.code,
  ...patient,
}));

async function seedTodaysAppointments({ backOffice, today }: SeedContext): Promise<void> {
  const items = PATIENTS.map(({ patientNumber, doctorCode, hour }) => ({
    code: `${today}-${patientNumber}`,
    patientNumber,
    doctorCode,
    kind: 'inPerson' as const,
    date: today,
    startTime: `${hour}:00`,
    endTime: `${hour}:20`,
  }));

  await backOffice.callRoute(routes.importPatients, { body: { items: PATIENTS } });
  await backOffice.callRoute(routes.importAppointments, { body: { items } });
}

/** An account that reception has deleted stays deleted. */
async function wasAccountCreated(database: Database, userId: string): Promise<boolean> {
  const user = await database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user !== undefined || isUserDeleted(database, userId);
}

/** The sender's account is not linked to her patient record, so reception can link it. */
async function seedFormRequest({ server, today }: SeedContext): Promise<void> {
  const { database, clock } = server.dependencies;
  const userId = deriveUuid('user:form-sender');
  if (await wasAccountCreated(database, userId)) return;

  await insertUserIfAbsent(database, {
    id: userId,
    phone: FORM_SENDER_PHONE,
    email: 'nermin@hospital.example',
    language: 'en',
    createdAt: clock.now().toISOString(),
  });
  const token = await createSession(server.dependencies, userId);
  const api = createApiClient({ baseUrl: server.url, token });

  await api.callRoute(routes.savePersonalDetails, {
    body: { ...FORM_SENDER, sex: 'female', identityType: 'nationalId' },
  });
  const { id: profileId } = requireRecord(await findSelfProfile(database, userId), 'The profile');
  const form = await uploadDocument(
    server,
    { api, token, profileId },
    { date: today, content: await sharp(Buffer.from(FORM_SVG)).jpeg().toBuffer() },
  );

  await api.callRoute(routes.createHomeCareRequest, {
    params: { profileId },
    body: {
      id: SAMPLE_FORM_REQUEST_ID,
      type: 'formUpload',
      formDocumentId: form.id,
      address: 'Numune Caddesi 8, Üsküdar, İstanbul',
      preferredDate: addDays(today, 5),
      timeWindow: 'morning',
    },
  });
}

/** Adds patients outside the demo family, so that the console has work to show. */
export async function seedStaffWork(context: SeedContext): Promise<void> {
  await seedTodaysAppointments(context);
  await seedFormRequest(context);
}
