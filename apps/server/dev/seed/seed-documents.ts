import type { DocumentCategory, DocumentDetails } from '@portal/contract/documents';
import { hasErrorCode } from '@portal/contract/errors';
import { routes } from '@portal/contract/route-table';
import { uploadDocument } from '@portal/test-support/documents';
import { createPdf } from '@portal/test-support/pdf';
import sharp from 'sharp';
import { deriveUuid } from '../../src/text/derive-uuid.ts';
import { getClinicDate } from './clinic-date.ts';
import type { SeedContext } from './seed-context.ts';
import { DEMO_PATIENT_NUMBER, PARENT_PATIENT_NUMBER } from './seed-family.ts';

interface SampleDocument {
  category: DocumentCategory;
  dayOffset: number;
  facility: string;
  title: string;
  rxNames?: string[];
  /** The text of the file, in Latin-1. */
  lines: string[];
}

interface FacilitySample extends SampleDocument {
  code: string;
  patientNumber: string;
  visitCode: string;
}

const HOSPITAL_NAME = 'Kadıköy Sample Hospital';
const DISCLAIMER = 'Sample data. This is not a medical record.';

const FACILITY_SAMPLES: FacilitySample[] = [
  {
    code: 'D-1001',
    patientNumber: DEMO_PATIENT_NUMBER,
    visitCode: 'V-1001',
    category: 'exam',
    dayOffset: -32,
    facility: HOSPITAL_NAME,
    title: 'Resting ECG',
    lines: ['Normal sinus rhythm, 72 beats per minute.', 'No ST segment changes.'],
  },
  {
    code: 'D-1002',
    patientNumber: DEMO_PATIENT_NUMBER,
    visitCode: 'V-1002',
    category: 'prescription',
    dayOffset: -110,
    facility: HOSPITAL_NAME,
    title: 'Iron and vitamin D',
    rxNames: ['ferrous sulfate', 'cholecalciferol'],
    lines: ['Ferrous sulfate, for three months.', 'Cholecalciferol, for three months.'],
  },
  {
    code: 'D-1003',
    patientNumber: DEMO_PATIENT_NUMBER,
    visitCode: 'V-1003',
    category: 'radiology',
    dayOffset: -260,
    facility: HOSPITAL_NAME,
    title: 'X-ray of the right ankle',
    lines: ['No fracture or dislocation.', 'Mild soft tissue swelling on the outer side.'],
  },
  {
    code: 'D-1004',
    patientNumber: PARENT_PATIENT_NUMBER,
    visitCode: 'V-1004',
    category: 'exam',
    dayOffset: -85,
    facility: HOSPITAL_NAME,
    title: 'Diabetes review',
    lines: ['Foot examination is normal.', 'Treatment continues unchanged.'],
  },
];

const UPLOADED_SAMPLES: SampleDocument[] = [
  {
    category: 'lab',
    dayOffset: -45,
    facility: 'Moda Sample Laboratory',
    title: 'Thyroid function tests',
    lines: ['TSH: 2.1 mIU/L (0.4 - 4.0)', 'Free T4: 1.2 ng/dL (0.8 - 1.8)'],
  },
  {
    category: 'prescription',
    dayOffset: -75,
    facility: 'Bahariye Sample Dental Clinic',
    title: 'Pain relief after dental treatment',
    rxNames: ['ibuprofen 400 MG Oral Tablet'],
    lines: ['Ibuprofen 400 mg, after meals, for three days.'],
  },
];

function buildDetails(sample: SampleDocument, firstSeedDate: string): DocumentDetails {
  const { category, dayOffset, facility, title, rxNames = [] } = sample;
  return {
    title,
    category,
    date: getClinicDate(firstSeedDate, dayOffset),
    facility,
    note: '',
    rxNames,
  };
}

function createSamplePdf({ title, lines }: SampleDocument): Buffer {
  return createPdf({ lines: [title, ...lines, '', DISCLAIMER] });
}

function createSamplePhoto({ title, lines }: SampleDocument): Promise<Buffer> {
  const textElements = [title, ...lines, DISCLAIMER].map(
    (line, index) => `<text x="50" y="${140 + 90 * index}">${line}</text>`,
  );
  const svg = `<svg width="840" height="1188" font-family="sans-serif" font-size="30">${textElements.join('')}</svg>`;

  return sharp(Buffer.from(svg)).flatten({ background: '#F6F1E4' }).jpeg().toBuffer();
}

export async function seedDocuments({
  server,
  backOffice,
  demoUser,
  firstSeedDate,
}: SeedContext): Promise<void> {
  const items = FACILITY_SAMPLES.map(({ code, patientNumber, visitCode, ...sample }) => ({
    code,
    patientNumber,
    visitCode,
    ...buildDetails(sample, firstSeedDate),
    contentBase64: createSamplePdf(sample).toString('base64'),
  }));
  await backOffice.callRoute(routes.importDocuments, { body: { items } });

  for (const sample of UPLOADED_SAMPLES) {
    try {
      await uploadDocument(server, demoUser, {
        id: deriveUuid(`document:${demoUser.profileId}:${sample.title}`),
        ...buildDetails(sample, firstSeedDate),
        content: await createSamplePhoto(sample),
      });
    } catch (error) {
      // A sample that was deleted in the app stays deleted.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
}
