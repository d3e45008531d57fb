import type { Language } from '@portal/contract/fields';
import type {
  CatalogueImport,
  LabPackageImport,
  ServiceImport,
} from '@portal/contract/home-care-catalogue';

export const SAMPLE_CURRENCY = 'TRY';

const FASTING = {
  preparation: 'Do not eat for 10 hours before the visit. You can drink water.',
  turkishPreparation: 'Ziyaretten önceki 10 saat yemek yemeyin. Su içebilirsiniz.',
};

function buildItem(
  code: string,
  name: Record<Language, string>,
  price: string,
  description?: Record<Language, string>,
): CatalogueImport {
  return {
    code,
    name: name.en,
    turkishName: name.tr,
    description: description?.en,
    turkishDescription: description?.tr,
    price,
    currency: SAMPLE_CURRENCY,
  };
}

export const SAMPLE_LAB_TESTS: CatalogueImport[] = [
  buildItem('ALT', { en: 'ALT (liver enzyme)', tr: 'ALT (karaciğer enzimi)' }, '140.00'),
  buildItem('AST', { en: 'AST (liver enzyme)', tr: 'AST (karaciğer enzimi)' }, '140.00'),
  buildItem('B12', { en: 'Vitamin B12', tr: 'B12 vitamini' }, '420.00'),
  buildItem('CBC', { en: 'Complete blood count', tr: 'Tam kan sayımı' }, '320.00'),
  buildItem('CREA', { en: 'Creatinine', tr: 'Kreatinin' }, '150.00'),
  buildItem('CRP', { en: 'C-reactive protein', tr: 'C-reaktif protein' }, '260.00'),
  buildItem('FE', { en: 'Iron', tr: 'Demir' }, '180.00'),
  buildItem('FER', { en: 'Ferritin', tr: 'Ferritin' }, '380.00'),
  buildItem('FOL', { en: 'Folate', tr: 'Folat' }, '390.00'),
  buildItem('FT4', { en: 'Free T4', tr: 'Serbest T4' }, '310.00'),
  { ...buildItem('GLU', { en: 'Fasting glucose', tr: 'Açlık kan şekeri' }, '120.00'), ...FASTING },
  buildItem('HBA1C', { en: 'HbA1c', tr: 'HbA1c' }, '360.00'),
  buildItem('INR', { en: 'Prothrombin time (INR)', tr: 'Protrombin zamanı (INR)' }, '240.00'),
  { ...buildItem('LIPID', { en: 'Lipid panel', tr: 'Lipit paneli' }, '540.00'), ...FASTING },
  buildItem('TSH', { en: 'TSH (thyroid)', tr: 'TSH (tiroit)' }, '310.00'),
  buildItem('UA', { en: 'Urinalysis', tr: 'İdrar tahlili' }, '190.00'),
  buildItem('VITD', { en: 'Vitamin D', tr: 'D vitamini' }, '690.00'),
];

export const SAMPLE_LAB_PACKAGES: LabPackageImport[] = [
  {
    ...buildItem('ANAEMIA', { en: 'Anaemia check', tr: 'Kansızlık taraması' }, '1450.00'),
    testCodes: ['CBC', 'FE', 'FER', 'B12', 'FOL'],
  },
  {
    ...buildItem('DIABETES', { en: 'Diabetes follow-up', tr: 'Diyabet takibi' }, '1250.00'),
    testCodes: ['GLU', 'HBA1C', 'CREA', 'LIPID', 'UA'],
  },
  {
    ...buildItem('GENERAL', { en: 'General check-up', tr: 'Genel sağlık taraması' }, '1590.00'),
    testCodes: ['CBC', 'GLU', 'LIPID', 'ALT', 'AST', 'CREA', 'TSH'],
  },
  {
    ...buildItem('THYROID', { en: 'Thyroid check', tr: 'Tiroit taraması' }, '560.00'),
    testCodes: ['TSH', 'FT4'],
  },
];

export const SAMPLE_SERVICES: ServiceImport[] = [
  {
    type: 'doctorVisit',
    ...buildItem('GP', { en: 'General practitioner', tr: 'Pratisyen hekim' }, '2800.00', {
      en: 'An examination and a treatment plan.',
      tr: 'Muayene ve tedavi planı.',
    }),
  },
  {
    type: 'doctorVisit',
    ...buildItem(
      'INTERNIST',
      { en: 'Internal medicine specialist', tr: 'İç hastalıkları uzmanı' },
      '4200.00',
      { en: 'For long-term conditions.', tr: 'Kronik hastalıklar için.' },
    ),
  },
  {
    type: 'nurseVisit',
    ...buildItem('INJECTION', { en: 'Injection', tr: 'Enjeksiyon' }, '750.00', {
      en: 'Have your prescription and medicine ready.',
      tr: 'Reçetenizi ve ilacınızı hazır bulundurun.',
    }),
  },
  {
    type: 'nurseVisit',
    ...buildItem('DRESSING', { en: 'Wound dressing', tr: 'Pansuman' }, '1100.00', {
      en: 'Materials are included.',
      tr: 'Malzemeler dahildir.',
    }),
  },
  {
    type: 'device',
    ...buildItem('BED', { en: 'Adjustable bed', tr: 'Ayarlanabilir hasta yatağı' }, '3900.00', {
      en: 'Rental for 30 days, with delivery and setup.',
      tr: 'Teslimat ve kurulum dahil 30 günlük kiralama.',
    }),
  },
  {
    type: 'device',
    ...buildItem('WHEELCHAIR', { en: 'Wheelchair', tr: 'Tekerlekli sandalye' }, '1200.00', {
      en: 'Rental for 30 days, with delivery.',
      tr: 'Teslimat dahil 30 günlük kiralama.',
    }),
  },
  {
    type: 'imaging',
    ...buildItem('XRAY', { en: 'Chest X-ray', tr: 'Akciğer röntgeni' }, '2400.00', {
      en: "A radiologist's report is included.",
      tr: 'Radyolog raporu dahildir.',
    }),
  },
  {
    type: 'imaging',
    ...buildItem('ULTRASOUND', { en: 'Abdominal ultrasound', tr: 'Karın ultrasonu' }, '3600.00'),
    ...FASTING,
  },
];
