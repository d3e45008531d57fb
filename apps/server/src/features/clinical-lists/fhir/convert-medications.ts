import type { ClinicalStatus } from '@portal/contract/clinical-status';
import { getConceptText, type Concept } from '../../../fhir/element-schemas.ts';
import type { ItemContent } from '../hospital-item-repository.ts';
import {
  medicationSchema,
  type Dosage,
  type Medication,
  type MedicationRequest,
  type MedicationStatement,
  type MedicationUse,
} from './clinical-schemas.ts';
import { readCourseDates } from './course-dates.ts';
import { formatDosage, formatRatio } from './format-dosage.ts';
import {
  buildNote,
  ENTERED_IN_ERROR,
  joinTexts,
  NEGATED_RESOURCE,
  readName,
  readPartialDate,
  STATUS_RANKS,
  type ConversionContext,
  type ConvertedResource,
} from './resource-conversion.ts';

// An instance-order is one administration of another order.
const UNLISTED_INTENTS = ['proposal', 'option', 'instance-order'];
const ENDED_STATUSES: ClinicalStatus[] = ['stopped', 'cancelled', 'completed'];

function formatIngredients({ ingredient }: Medication): string | undefined {
  const names = ingredient.map(({ itemCodeableConcept, itemReference, strength }) => {
    const name = getConceptText(itemCodeableConcept) ?? itemReference?.display;
    return name && joinTexts([name, formatRatio(strength)], ' ');
  });
  return joinTexts(names, ' + ') || undefined;
}

function findMedicationConcept(
  { index, entry }: ConversionContext,
  { medicationCodeableConcept, medicationReference = {} }: MedicationUse,
): Concept {
  if (medicationCodeableConcept) return medicationCodeableConcept;

  const { reference, display } = medicationReference;
  const medication = index.findOtherResource(entry, reference, medicationSchema);
  if (reference && !medication) {
    const message = `The bundle has no Medication at ${reference}, so display is the name`;
    index.addWarning(entry.rowNumber, 'medicationReference', message);
  }

  const coding = medication?.code?.coding ?? [];
  const text = medication?.code?.text ?? coding.find((item) => item.display)?.display;
  return { coding, text: text ?? display ?? (medication && formatIngredients(medication)) };
}

function readMedicationUse(
  context: ConversionContext,
  resource: MedicationUse,
  steps: Dosage[],
): Omit<ItemContent, 'status'> {
  const dosage = formatDosage(steps, 'en');
  const turkishDosage = formatDosage(steps, 'tr');

  return {
    kind: 'medication',
    ...readName(context, 'medication[x]', findMedicationConcept(context, resource)),
    dosage,
    turkishDosage: turkishDosage === dosage ? null : turkishDosage,
  };
}

function getStatusRank(status: ClinicalStatus): number {
  return ENDED_STATUSES.includes(status) ? STATUS_RANKS.ended : STATUS_RANKS.ongoing;
}

export function convertMedicationRequest(
  context: ConversionContext,
  request: MedicationRequest,
): ConvertedResource {
  const { intent = 'order', authoredOn, dosageInstruction: steps } = request;

  if (request.status === 'entered-in-error') return ENTERED_IN_ERROR;
  if (request.doNotPerform) return NEGATED_RESOURCE;
  if (request.status === 'draft' || UNLISTED_INTENTS.includes(intent)) {
    return { statusRank: STATUS_RANKS.proposed, content: null };
  }

  // A plan authorizes nothing, but it is also how a system records what the patient reports taking.
  const isPlanned = intent === 'plan' && !request.reportedBoolean && !request.reportedReference;
  const sentStatus = request.status === 'on-hold' ? 'onHold' : request.status;
  const status = isPlanned && sentStatus === 'active' ? 'planned' : sentStatus;
  const { start = authoredOn, end } = request.dispenseRequest?.validityPeriod ?? {};

  const content: ItemContent = {
    ...readMedicationUse(context, request, steps),
    ...readCourseDates(context, steps, { start, end }),
    status,
    note: buildNote([getConceptText(request.statusReason)], request.note),
  };
  return { statusRank: getStatusRank(status), content };
}

export function convertMedicationStatement(
  context: ConversionContext,
  statement: MedicationStatement,
): ConvertedResource {
  const { dosage: steps } = statement;

  if (statement.status === 'entered-in-error') return ENTERED_IN_ERROR;
  if (statement.status === 'not-taken') return NEGATED_RESOURCE;

  const sentStatus = statement.status === 'on-hold' ? 'onHold' : statement.status;
  const status = sentStatus === 'intended' ? 'planned' : sentStatus;
  const { start = statement.effectiveDateTime, end } = statement.effectivePeriod ?? {};
  const course = readCourseDates(context, steps, { start });

  const content: ItemContent = {
    ...readMedicationUse(context, statement, steps),
    startDate: course.startDate,
    endDate: readPartialDate(context, end) ?? course.endDate,
    status,
    note: buildNote(statement.statusReason.map(getConceptText), statement.note),
  };
  return { statusRank: getStatusRank(status), content };
}
