import type {
  CatalogueImport,
  LabPackageImport,
  ServiceImport,
} from '@portal/contract/home-care-catalogue';

export const SAMPLE_CURRENCY = 'TRY';

const FASTING_NOTE = 'Fasting may be needed. Our team will tell you how to prepare.';

function buildItem(
  code: string,
  name: string,
  price: string,
  description?: string,
): CatalogueImport {
  return { code, name, price, description, currency: SAMPLE_CURRENCY };
}

export const SAMPLE_LAB_TESTS: CatalogueImport[] = [
  buildItem('ALT', 'ALT (liver enzyme)', '140.00'),
  buildItem('AST', 'AST (liver enzyme)', '140.00'),
  buildItem('B12', 'Vitamin B12', '420.00'),
  buildItem('CBC', 'Complete blood count', '320.00'),
  buildItem('CREA', 'Creatinine', '150.00'),
  buildItem('CRP', 'C-reactive protein', '260.00'),
  buildItem('FE', 'Iron', '180.00'),
  buildItem('FER', 'Ferritin', '380.00'),
  buildItem('FOL', 'Folate', '390.00'),
  buildItem('FT4', 'Free T4', '310.00'),
  buildItem('GLU', 'Fasting glucose', '120.00', FASTING_NOTE),
  buildItem('HBA1C', 'HbA1c', '360.00'),
  buildItem('INR', 'Prothrombin time (INR)', '240.00'),
  buildItem('LIPID', 'Lipid panel', '540.00', FASTING_NOTE),
  buildItem('TSH', 'TSH (thyroid)', '310.00'),
  buildItem('UA', 'Urinalysis', '190.00'),
  buildItem('VITD', 'Vitamin D', '690.00'),
];

export const SAMPLE_LAB_PACKAGES: LabPackageImport[] = [
  {
    ...buildItem('ANAEMIA', 'Anaemia check', '1450.00'),
    testCodes: ['CBC', 'FE', 'FER', 'B12', 'FOL'],
  },
  {
    ...buildItem('DIABETES', 'Diabetes follow-up', '1250.00', FASTING_NOTE),
    testCodes: ['GLU', 'HBA1C', 'CREA', 'LIPID', 'UA'],
  },
  {
    ...buildItem('GENERAL', 'General check-up', '1590.00', FASTING_NOTE),
    testCodes: ['CBC', 'GLU', 'LIPID', 'ALT', 'AST', 'CREA', 'TSH'],
  },
  { ...buildItem('THYROID', 'Thyroid check', '560.00'), testCodes: ['TSH', 'FT4'] },
];

export const SAMPLE_SERVICES: ServiceImport[] = [
  {
    type: 'doctorVisit',
    ...buildItem('GP', 'General practitioner', '2800.00', 'An examination and a treatment plan.'),
  },
  {
    type: 'doctorVisit',
    ...buildItem(
      'INTERNIST',
      'Internal medicine specialist',
      '4200.00',
      'For long-term conditions.',
    ),
  },
  {
    type: 'nurseVisit',
    ...buildItem('INJECTION', 'Injection', '750.00', 'Have your prescription and medicine ready.'),
  },
  {
    type: 'nurseVisit',
    ...buildItem('DRESSING', 'Wound dressing', '1100.00', 'Materials are included.'),
  },
  {
    type: 'device',
    ...buildItem(
      'BED',
      'Adjustable bed',
      '3900.00',
      'Rental for 30 days, with delivery and setup.',
    ),
  },
  {
    type: 'device',
    ...buildItem('WHEELCHAIR', 'Wheelchair', '1200.00', 'Rental for 30 days, with delivery.'),
  },
  {
    type: 'imaging',
    ...buildItem('XRAY', 'Chest X-ray', '2400.00', "A radiologist's report is included."),
  },
  { type: 'imaging', ...buildItem('ULTRASOUND', 'Abdominal ultrasound', '3600.00', FASTING_NOTE) },
];
