import { createPdf } from '@portal/test-support/pdf';

export const KEY = { code: 'A' };
export const PATIENT_KEY = { patientNumber: 'A' };
export const SLOT_KEY = { doctorCode: 'A', date: '2027-03-01', startTime: '09:00' };
export const DUTY_KEY = { code: 'A', dutyDate: '2027-03-01' };
export const QUESTION_KEY = { code: 'A', question: 'How long?', option1: '2 s' };
export const ANSWERS = { option2: '5 s', option3: '10 s', option4: '20 s', correctOption: 4 };
const FACILITY = {
  name: 'Moda',
  city: 'İstanbul',
  district: 'Kadıköy',
  address: 'Sokak 3',
  latitude: 40.98,
  longitude: 29.02,
  phone: '+902160000009',
};
const RESTRICTIONS = { releaseAt: '2027-02-01T09:00', selfOnly: true };
const CLINICAL_ITEM = { ...PATIENT_KEY, startDate: '2019', note: 'Sample', ...RESTRICTIONS };
const CONTENT = { title: 'Hands', language: 'tr', notice: 'Sample', withdrawn: true };
const PRICED_ITEM = {
  name: 'Iron',
  price: '19.05',
  currency: 'TRY',
  description: 'Fasting',
  turkishName: 'Demir',
  turkishDescription: 'Aç karnına',
  preparation: 'Drink water',
  turkishPreparation: 'Su için',
  available: false,
};
const DOCTOR = {
  name: 'Işıl',
  title: 'Dr.',
  biography: 'Sample',
  turkishBiography: 'Örnek',
  languages: ['tr'],
  videoEnabled: true,
  fee: '900.05',
  currency: 'TRY',
  active: false,
};

// Each entry has a collection, a key and the other fields. No optional field has its default.
export const RECORDS = [
  ['hospitals', KEY, { ...FACILITY, active: false }],
  [
    'units',
    KEY,
    {
      hospitalCode: 'A',
      name: 'Neurology',
      description: 'Headache',
      confidential: true,
      acceptsQuestions: true,
      replyDays: 3,
      turkishName: 'Nöroloji',
      turkishDescription: 'Baş ağrısı',
      preparation: 'Fast',
      turkishPreparation: 'Aç gelin',
      location: 'Floor 2',
      turkishLocation: '2. kat',
      active: false,
    },
  ],
  ['units', { code: 'B' }, { hospitalCode: 'A', name: 'Cardiology', description: '' }],
  [
    'doctors',
    KEY,
    {
      ...DOCTOR,
      unitCode: 'A',
      email: 'isil@hospital.example',
      photoUrl: 'https://hospital.example/a.jpg',
    },
  ],
  ['doctors', { code: 'B' }, { ...DOCTOR, unitCode: 'B' }],
  ['slots', SLOT_KEY, { endTime: '09:20', kind: 'video' }],
  [
    'patients',
    PATIENT_KEY,
    {
      name: 'Leyla',
      birthDate: '1961-08-24',
      identityNumber: '20000000001',
      email: 'leyla@hospital.example',
    },
  ],
  [
    'appointments',
    KEY,
    {
      ...PATIENT_KEY,
      ...SLOT_KEY,
      endTime: '09:40',
      kind: 'video',
      status: 'cancelled',
      instructions: 'Fast',
      selfOnly: true,
      withheld: true,
      appointmentId: crypto.randomUUID(),
    },
  ],
  [
    'doctor-absences',
    KEY,
    {
      doctorCode: 'A',
      startDate: '2027-04-01',
      endDate: '2027-04-03',
      reason: 'Leave',
      withdrawn: true,
    },
  ],
  [
    'visits',
    KEY,
    {
      ...PATIENT_KEY,
      doctorCode: 'A',
      unitCode: 'B',
      date: '2026-11-16',
      time: '00:30',
      summary: 'Migraine',
      ...RESTRICTIONS,
    },
  ],
  ['lab-tests', KEY, PRICED_ITEM],
  [
    'follow-ups',
    KEY,
    {
      visitCode: 'A',
      dueDate: '2027-02-15',
      description: 'Review',
      status: 'done',
      testCodes: ['A'],
    },
  ],
  [
    'documents',
    KEY,
    {
      ...PATIENT_KEY,
      visitCode: 'A',
      title: 'Refill',
      category: 'prescription',
      date: '2026-11-16',
      facility: 'Moda',
      note: 'Daily',
      rxNames: ['Aspirin'],
      ...RESTRICTIONS,
      contentBase64: createPdf().toString('base64'),
    },
  ],
  [
    'medications',
    KEY,
    {
      ...CLINICAL_ITEM,
      name: 'Ramipril',
      status: 'onHold',
      endDate: '2027-03-01',
      dosage: 'Daily',
    },
  ],
  [
    'allergies',
    KEY,
    { ...CLINICAL_ITEM, name: 'Latex', status: 'refuted', reaction: 'Rash', isSevere: true },
  ],
  ['conditions', KEY, { ...CLINICAL_ITEM, name: 'Asthma', status: 'resolved', endDate: '2020-05' }],
  ['immunizations', KEY, { ...CLINICAL_ITEM, name: 'Tetanus', status: 'completed' }],
  ['lab-packages', KEY, { ...PRICED_ITEM, name: 'Anaemia', testCodes: ['A'] }],
  ['home-care-services', KEY, { ...PRICED_ITEM, name: 'Injection', type: 'nurseVisit' }],
  ['home-care-areas', { city: 'İzmir', district: 'Konak' }, { withdrawn: true }],
  [
    'pharmacies',
    DUTY_KEY,
    { ...FACILITY, startTime: '19:00', endTime: '00:00', note: 'Ring', withdrawn: true },
  ],
  [
    'articles',
    KEY,
    { ...CONTENT, topic: 'Prevention', body: 'Use soap.', publishedDate: '2027-01-04' },
  ],
  ['quizzes', QUESTION_KEY, { ...CONTENT, ...ANSWERS, articleCode: 'A', explanation: 'Germs' }],
  ['quizzes', { ...QUESTION_KEY, code: 'B' }, { ...CONTENT, ...ANSWERS, translationOf: 'A' }],
  [
    'badges',
    KEY,
    { name: 'Ten', turkishName: 'On', ruleType: 'quizzesPassed', threshold: 10, withdrawn: true },
  ],
];
