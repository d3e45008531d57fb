import type { ClinicalStatus } from '@portal/contract/clinical-status';
import { getConceptText, listConceptCodes, type Concept } from '../../../fhir/element-schemas.ts';
import type { ItemContent } from '../hospital-item-repository.ts';
import type { AllergyIntolerance, Condition, Finding } from './clinical-schemas.ts';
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

const PAST_ALLERGY_STATUSES: ClinicalStatus[] = ['resolved', 'inactive'];
const PAST_CONDITION_STATUSES: ClinicalStatus[] = ['resolved', 'remission', 'inactive'];

/** Some senders give a status or a category as text only, such as `Entered in Error`. */
function hasCode(concept: Concept | undefined, code: string): boolean {
  return [...listConceptCodes(concept), getConceptText(concept)].some(
    (text) => text?.toLowerCase().replaceAll(' ', '-') === code,
  );
}

function convertUnlistedFinding({ verificationStatus }: Finding): ConvertedResource | undefined {
  if (hasCode(verificationStatus, 'entered-in-error')) return ENTERED_IN_ERROR;
  return hasCode(verificationStatus, 'refuted') ? NEGATED_RESOURCE : undefined;
}

function isUnconfirmed({ verificationStatus }: Finding): boolean {
  return verificationStatus !== undefined && !hasCode(verificationStatus, 'confirmed');
}

function readOnset(
  context: ConversionContext,
  { onsetDateTime, onsetPeriod, onsetString }: Finding,
): Pick<ItemContent, 'startDate' | 'dateText'> {
  return {
    startDate: readPartialDate(context, onsetDateTime ?? onsetPeriod?.start),
    dateText: onsetString,
  };
}

/** Under a general `allergen` such as "Drug allergy", only a reaction names the substance. */
function formatReactions({ reaction }: AllergyIntolerance, allergen: Concept | undefined): string {
  const texts = reaction.map(({ substance, manifestation }) => {
    const substanceName = getConceptText(substance);
    const symptoms = joinTexts(manifestation.map(getConceptText), ', ');

    if (substanceName === getConceptText(allergen)) return symptoms;
    return joinTexts([substanceName, symptoms], ': ');
  });
  return joinTexts(texts, '; ');
}

export function convertAllergyIntolerance(
  context: ConversionContext,
  allergy: AllergyIntolerance,
): ConvertedResource {
  const unlistedResource = convertUnlistedFinding(allergy);
  if (unlistedResource) return unlistedResource;

  const { code, clinicalStatus, criticality, reaction: reactions } = allergy;
  const pastStatus = PAST_ALLERGY_STATUSES.find((status) => hasCode(clinicalStatus, status));
  const allergen = [code, ...reactions.map(({ substance }) => substance)].find(getConceptText);
  const descriptions = reactions.map(({ description }) => description);

  const content: ItemContent = {
    kind: 'allergy',
    ...readName(context, 'code', allergen),
    ...readOnset(context, allergy),
    status: pastStatus ?? (isUnconfirmed(allergy) ? 'unconfirmed' : 'active'),
    reaction: formatReactions(allergy, allergen),
    isSevere: criticality === 'high' || reactions.some(({ severity }) => severity === 'severe'),
    note: buildNote(descriptions, allergy.note),
  };

  // An inactive allergy has no higher rank, so a version without a time can always reactivate it.
  return { statusRank: STATUS_RANKS.ongoing, content };
}

function hasReturned({ clinicalStatus }: Condition): boolean {
  return hasCode(clinicalStatus, 'recurrence') || hasCode(clinicalStatus, 'relapse');
}

function findPastStatus(condition: Condition, endDate: string | null): ClinicalStatus | undefined {
  const { clinicalStatus, abatementAge, abatementRange, abatementString } = condition;
  const hasAbated = Boolean(endDate ?? abatementAge ?? abatementRange ?? abatementString);
  const sentStatus = PAST_CONDITION_STATUSES.find((status) => hasCode(clinicalStatus, status));

  return sentStatus ?? (hasAbated && !hasReturned(condition) ? 'resolved' : undefined);
}

function getPresentStatus(condition: Condition): ClinicalStatus {
  if (isUnconfirmed(condition)) return 'unconfirmed';
  return hasCode(condition.clinicalStatus, 'active') || hasReturned(condition)
    ? 'active'
    : 'unknown';
}

export function convertCondition(
  context: ConversionContext,
  condition: Condition,
): ConvertedResource {
  const { category, abatementDateTime, abatementPeriod } = condition;

  const unlistedResource = convertUnlistedFinding(condition);
  if (unlistedResource) return unlistedResource;
  if (category.some((concept) => hasCode(concept, 'family-history'))) {
    return { statusRank: STATUS_RANKS.ongoing, content: null };
  }

  const endDate = readPartialDate(
    context,
    abatementDateTime ?? abatementPeriod?.end ?? abatementPeriod?.start,
  );
  const pastStatus = findPastStatus(condition, endDate);
  const content: ItemContent = {
    kind: 'condition',
    ...readName(context, 'code', condition.code),
    ...readOnset(context, condition),
    endDate: pastStatus ? endDate : null,
    status: pastStatus ?? getPresentStatus(condition),
    note: buildNote(condition.bodySite.map(getConceptText), condition.note),
  };

  // A recurrence follows an end, so it must not rank below one.
  const statusRank =
    pastStatus === 'resolved' || hasReturned(condition) ? STATUS_RANKS.ended : STATUS_RANKS.ongoing;
  return { statusRank, content };
}
