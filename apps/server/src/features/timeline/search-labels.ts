import type { HomeCareType } from '@portal/contract/home-care';
import { HOME_CARE_TYPE_NAMES } from '@portal/contract/home-care-type-names';
import { normalizeSearchText } from '@portal/contract/search-text';
import type { TimelineItem, TimelineKind } from '@portal/contract/timeline';

type TimelineType = Extract<TimelineItem, { type: string }>['type'];

function listHomeCareLabels(type: HomeCareType): string[] {
  return Object.values(HOME_CARE_TYPE_NAMES).map((names) => names[type]);
}

// The app shows these words for a record, so a search must find the record by them.
const LABELS: Record<TimelineKind | TimelineType | 'followUp', string[]> = {
  visit: ['Visits', 'Muayeneler'],
  followUp: ['Follow-ups', 'Kontroller'],
  labReport: ['Lab results', 'Tahlil sonucu', 'Tahlil sonuçları'],
  document: ['Documents', 'Belgeler'],
  appointment: ['Appointments', 'Randevular'],
  homeCare: ['Home care', 'Evde bakım'],
  medication: ['Medicines', 'Medications', 'İlaçlar'],
  allergy: ['Allergy', 'Allergies', 'Alerjiler'],
  condition: ['Conditions', 'Hastalıklar'],
  immunization: ['Vaccines', 'Vaccinations', 'Aşılar'],

  lab: ['Laboratory', 'Laboratuvar', 'Tahlil'],
  radiology: ['Radiology', 'Radyoloji'],
  prescription: ['Prescriptions', 'Reçeteler'],
  exam: ['Exam report', 'Muayene raporu'],
  other: ['Other', 'Diğer'],

  laboratory: ['Laboratory', 'Laboratuvar'],
  pathology: ['Pathology', 'Patoloji'],
  genetics: ['Genetics', 'Genetik'],

  inPerson: ['In person', 'Yüz yüze'],
  video: ['Video call', 'Görüntülü görüşme'],

  labPackage: listHomeCareLabels('labPackage'),
  customPackage: listHomeCareLabels('customPackage'),
  formUpload: listHomeCareLabels('formUpload'),
  doctorVisit: listHomeCareLabels('doctorVisit'),
  nurseVisit: listHomeCareLabels('nurseVisit'),
  device: listHomeCareLabels('device'),
  imaging: listHomeCareLabels('imaging'),
};

/** The normalized English and Turkish labels of each `kind` and `type` of a timeline item. */
export const SEARCH_LABELS = Object.fromEntries(
  Object.entries(LABELS).map(([name, labels]) => [name, normalizeSearchText(labels.join(' '))]),
);
