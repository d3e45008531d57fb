import {
  buildAttachment,
  buildCodedConcept,
  buildObservation,
  buildQuantity,
  buildReport,
} from '@portal/test-support/lab-results';
import { createPdf } from '@portal/test-support/pdf';

// version-1-rows.json has the rows that commit 311a29d stores for these resources and this patient.

export const VERSION_1_PATIENT_ID = '00000000-0000-4000-8000-000000000001';

const observations = [
  { id: 'glucose', valueQuantity: buildQuantity(130), referenceRange: [{ text: '70 - 100' }] },
  {
    id: 'filtration',
    valueQuantity: { value: 59 },
    referenceRange: [{ low: { value: 59 }, text: '>59' }],
  },
  { id: 'gravity', valueQuantity: buildQuantity(1.02, '1'), note: [{ text: '{\\rtf1 Dilute}' }] },
  { id: 'ampicillin', valueQuantity: undefined, interpretation: [buildCodedConcept('R')] },
].map((elements) => buildObservation({ ...elements, code: { text: elements.id } }));

// Version 1 skips their report, and stores each of them as a report of its own.
const electrolytes = ['sodium', 'chloride'].map((id) =>
  buildObservation({ id, code: { text: id } }),
);

export const VERSION_1_RESOURCES = [
  buildReport(observations, {
    id: 'panel',
    conclusion: 'Repeat fasting',
    conclusionCode: [{ text: 'Hyperglycaemia' }],
    presentedForm: [buildAttachment(createPdf())],
  }),
  buildReport(electrolytes, {
    id: 'electrolytes',
    code: { text: 'Electrolytes' },
    category: [buildCodedConcept('26436-6')],
  }),
  buildReport([], { id: 'retracted', status: 'entered-in-error' }),
  ...observations,
  ...electrolytes,
].map((resource) => ({ ...resource, effectiveDateTime: '2027-01-10T08:30:00+03:00' }));
