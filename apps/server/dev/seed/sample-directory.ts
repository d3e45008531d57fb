import type { DoctorImport, HospitalImport, UnitImport } from '@portal/contract/directory';

// Every hospital, address, phone number and doctor in this file is fictional.

export const SAMPLE_HOSPITALS: HospitalImport[] = [
  {
    code: 'IST',
    name: 'Kadıköy Sample Hospital',
    city: 'İstanbul',
    district: 'Kadıköy',
    address: 'Örnek Caddesi 12, Caferağa',
    latitude: 40.9869,
    longitude: 29.0266,
    phone: '+90 216 000 00 01',
  },
  {
    code: 'ANK',
    name: 'Çankaya Sample Hospital',
    city: 'Ankara',
    district: 'Çankaya',
    address: 'Örnek Bulvarı 48, Kavaklıdere',
    latitude: 39.9075,
    longitude: 32.8613,
    phone: '+90 312 000 00 02',
  },
  {
    code: 'IZM',
    name: 'Alsancak Sample Hospital',
    city: 'İzmir',
    district: 'Konak',
    address: 'Örnek Sokak 7, Alsancak',
    latitude: 38.4362,
    longitude: 27.1433,
    phone: '+90 232 000 00 03',
  },
];

const SPECIALTIES = {
  CARD: { name: 'Cardiology', focus: 'high blood pressure, heart rhythm problems and chest pain' },
  INT: {
    name: 'Internal Medicine',
    focus: 'check-ups, long-term conditions and unexplained symptoms',
  },
  PED: { name: 'Paediatrics', focus: 'growth, vaccinations and illness from birth to age 18' },
  DERM: { name: 'Dermatology', focus: 'skin, hair and nail conditions, and mole checks' },
  ORTH: { name: 'Orthopaedics', focus: 'joint pain, fractures and sports injuries' },
  ENDO: { name: 'Endocrinology', focus: 'diabetes, thyroid conditions and bone health' },
};

type SpecialtyCode = keyof typeof SPECIALTIES;

const TURKISH_SPECIALTIES: typeof SPECIALTIES = {
  CARD: { name: 'Kardiyoloji', focus: 'Yüksek tansiyon, ritim bozuklukları ve göğüs ağrısı' },
  INT: {
    name: 'İç Hastalıkları',
    focus: 'Genel kontroller, kronik hastalıklar ve nedeni bilinmeyen yakınmalar',
  },
  PED: { name: 'Çocuk Sağlığı', focus: 'Doğumdan 18 yaşa kadar büyüme, aşılar ve hastalıklar' },
  DERM: { name: 'Dermatoloji', focus: 'Cilt, saç ve tırnak hastalıkları ile benler' },
  ORTH: { name: 'Ortopedi', focus: 'Eklem ağrıları, kırıklar ve spor yaralanmaları' },
  ENDO: { name: 'Endokrinoloji', focus: 'Diyabet, tiroit hastalıkları ve kemik sağlığı' },
};

const UNIT_STAFF: [hospitalCode: string, specialty: SpecialtyCode, doctorNames: string[]][] = [
  ['IST', 'CARD', ['Elif Karaca', 'Murat Işıklı']],
  ['IST', 'INT', ['Selin Aydoğan', 'Kerem Tunalı']],
  ['IST', 'PED', ['Zeynep Gürsoy', 'Onur Çelebi']],
  ['IST', 'DERM', ['İpek Sarıkaya', 'Barış Erdemli']],
  ['IST', 'ORTH', ['Hakan Özbek', 'Derya Akıncı']],
  ['IST', 'ENDO', ['Nilüfer Soylu', 'Cem Yalçınkaya']],
  ['ANK', 'CARD', ['Tolga Başaran', 'Aylin Korkut']],
  ['ANK', 'INT', ['Gökhan Uysal', 'Merve Şahinler']],
  ['ANK', 'PED', ['Ece Bilgiç', 'Serkan Dağlı']],
  ['ANK', 'ORTH', ['Burak Ilgaz', 'Pınar Tekeli']],
  ['ANK', 'ENDO', ['Sevgi Altınok', 'Emre Candan']],
  ['IZM', 'CARD', ['Levent Egeli', 'Gizem Balcı']],
  ['IZM', 'INT', ['Aslı Denizci', 'Ozan Kurtuluş']],
  ['IZM', 'PED', ['Defne Ünsal', 'Yiğit Sezgin']],
  ['IZM', 'DERM', ['Melis Arıkan', 'Umut Göker']],
];

const TITLES = ['Prof. Dr.', 'Dr.', 'Doç. Dr.'];

/** By the index of the title. */
const FEES = ['2400', '1500', '1950'];

const PREPARATIONS: Partial<
  Record<SpecialtyCode, Pick<UnitImport, 'preparation' | 'turkishPreparation'>>
> = {
  CARD: {
    preparation:
      'Have your list of medicines ready. Avoid coffee and tobacco for an hour beforehand.',
    turkishPreparation: 'İlaç listenizi hazır bulundurun. Son bir saatte kahve ve sigara içmeyin.',
  },
  DERM: {
    preparation: 'Remove make-up and nail polish beforehand.',
    turkishPreparation: 'Makyajınızı ve ojenizi önceden çıkarın.',
  },
  ENDO: {
    preparation: 'Have your blood sugar readings of the last two weeks ready.',
    turkishPreparation: 'Son iki haftanın kan şekeri ölçümlerini hazır bulundurun.',
  },
  PED: {
    preparation: 'Have your child’s vaccination card ready.',
    turkishPreparation: 'Çocuğunuzun aşı kartını hazır bulundurun.',
  },
};

export const SAMPLE_UNITS: UnitImport[] = UNIT_STAFF.map(
  ([hospitalCode, specialty], unitIndex) => ({
    code: `${hospitalCode}-${specialty}`,
    hospitalCode,
    name: SPECIALTIES[specialty].name,
    description: `Assessment, treatment and follow-up for ${SPECIALTIES[specialty].focus}.`,
    turkishName: TURKISH_SPECIALTIES[specialty].name,
    turkishDescription: `${TURKISH_SPECIALTIES[specialty].focus} için muayene, tedavi ve takip.`,
    location: `Block A, floor ${1 + (unitIndex % 4)}`,
    turkishLocation: `A Blok, ${1 + (unitIndex % 4)}. kat`,
    acceptsQuestions: ['CARD', 'ENDO', 'INT', 'PED'].includes(specialty),
    ...PREPARATIONS[specialty],
  }),
);

/** Has no slots, so the app offers the waitlist. */
export const UNSCHEDULED_DOCTOR_NAME = 'Barış Erdemli';

/** Codes are the unit code and a number, such as `IST-CARD-1`. Doctor 1 of each unit is video-enabled. */
export const SAMPLE_DOCTORS: DoctorImport[] = UNIT_STAFF.flatMap(
  ([hospitalCode, specialty, doctorNames], unitIndex) =>
    doctorNames.map((name, doctorIndex) => ({
      code: `${hospitalCode}-${specialty}-${doctorIndex + 1}`,
      unitCode: `${hospitalCode}-${specialty}`,
      name,
      title: TITLES[(unitIndex + doctorIndex) % TITLES.length] ?? 'Dr.',
      biography: `${name} has worked in ${SPECIALTIES[specialty].name.toLowerCase()} for ${22 - unitIndex - doctorIndex} years and sees patients for ${SPECIALTIES[specialty].focus}. This profile is sample data.`,
      turkishBiography: `${name}, ${22 - unitIndex - doctorIndex} yıldır ${TURKISH_SPECIALTIES[specialty].name} alanında çalışıyor. ${TURKISH_SPECIALTIES[specialty].focus} için hasta kabul ediyor. Bu profil örnek veridir.`,
      languages: unitIndex % 4 === doctorIndex ? ['tr', 'en', 'de'] : ['tr', 'en'],
      videoEnabled: doctorIndex === 0,
      fee: FEES[(unitIndex + doctorIndex) % TITLES.length],
      currency: 'TRY',
    })),
);
