import type { DocumentCategory } from '@portal/contract/documents';
import type { ReportCategory } from '@portal/contract/lab-results';
import { listConceptCodes, type Concept } from '../../fhir/element-schemas.ts';
import type { LabEntry } from './lab-schemas.ts';

// Names, sections of HL7 table 0074 and LOINC codes, in lower case. `laboratory` is last, because a
// report can have that category beside a more specific one.
const CATEGORY_LABELS: { category: ReportCategory; labels: string[] }[] = [
  {
    category: 'pathology',
    labels: ['pathology', 'sp', 'cp', 'pat', 'lp7839-6', '26438-2', '26439-0', '27898-6'],
  },
  { category: 'genetics', labels: ['genetics', 'ge', 'cg', '26435-8'] },
  {
    category: 'imaging',
    labels: [
      'imaging',
      'radiology',
      'rad',
      'img',
      'ct',
      'cus',
      'nmr',
      'nms',
      'ous',
      'rus',
      'rx',
      'vus',
      'xrc',
      'lp29684-5',
      '18726-0',
      '18748-4',
    ],
  },
  {
    category: 'laboratory',
    labels: [
      'laboratory',
      'lab',
      'bg',
      'blb',
      'ch',
      'hm',
      'imm',
      'mb',
      'mcb',
      'myc',
      'osl',
      'par',
      'sr',
      'tx',
      'urn',
      'vr',
      '11502-2',
      '26436-6',
      '18717-9',
      '18719-5',
      '18720-3',
      '18723-7',
      '18725-2',
      '18727-8',
      '18728-6',
      '18729-4',
    ],
  },
];

export const DOCUMENT_CATEGORIES: Record<ReportCategory, DocumentCategory> = {
  laboratory: 'lab',
  pathology: 'lab',
  genetics: 'lab',
  imaging: 'radiology',
  other: 'exam',
};

export function findCategory(concepts: Concept[]): ReportCategory | undefined {
  const sentLabels = [
    ...listConceptCodes(...concepts),
    ...concepts.flatMap(({ text }) => text ?? []),
  ];

  return CATEGORY_LABELS.find(({ labels }) =>
    sentLabels.some((label) => labels.includes(label.toLowerCase())),
  )?.category;
}

/** The category decides only how the report is labelled. */
export function getReportCategory({ category, result }: LabEntry): ReportCategory {
  if (category.length === 0 && result.length > 0) return 'laboratory';
  return findCategory(category) ?? 'other';
}
