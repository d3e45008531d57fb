import { ApiError } from '@portal/contract/errors';
import { MAX_IMPORT_ROW_COUNT } from '@portal/contract/import-route';
import type { Database } from '../../database/database.ts';
import { createPatientResolver } from '../../fhir/resolve-patients.ts';
import { isRetractedOrWithheld } from '../../fhir/resource-versions.ts';
import type { LabEntry, LabIndex } from './lab-schemas.ts';

const OBSERVATION_REFERENCE_PATTERN = /(?:^|\/)(Observation\/[^/]+)(?:\/_history\/[^/]+)?$/;

/** A reference to an Observation that an earlier or a later bundle has. */
export interface AbsentObservation {
  rowNumber: number;
  field: string;
  sourceKey: string;
}

/** A DiagnosticReport with its Observations, or an Observation in no report with its members. */
export interface EntryGroup {
  root: LabEntry;
  /** In the laboratory's order. Starts with `root` when that is an Observation. */
  members: (LabEntry | AbsentObservation)[];
  /** The members that are in the bundle. */
  observations: LabEntry[];
  patientId: string;
}

type UnresolvedGroup = Omit<EntryGroup, 'patientId'>;

/** Follows `result` and `hasMember` references depth first, which keeps a panel together. */
function listMembers(index: LabIndex, root: LabEntry): EntryGroup['members'] {
  const members = new Set<LabEntry | AbsentObservation>();
  const stack: EntryGroup['members'] = [root];

  for (let member = stack.pop(); member; member = stack.pop()) {
    if (members.has(member)) continue;
    members.add(member);
    if (!('resource' in member)) continue;

    const { rowNumber } = member;
    const field = member.resource.resourceType === 'Observation' ? 'hasMember' : 'result';
    for (const { reference = '' } of member[field].toReversed()) {
      const sourceKey = OBSERVATION_REFERENCE_PATTERN.exec(reference)?.[1];
      const observation =
        index.resolveReference(member, 'Observation', reference) ??
        index.resolveReference(member, 'Observation', sourceKey);

      if (observation) stack.push(observation);
      else if (sourceKey) stack.push({ rowNumber, field, sourceKey });
      else if (!isRetractedOrWithheld(root)) {
        index.addError(
          rowNumber,
          field,
          `The bundle has no Observation with reference=${reference}`,
        );
      }
    }
  }

  if (root.resource.resourceType === 'DiagnosticReport') members.delete(root);
  return [...members];
}

function buildGroups(index: LabIndex, entries: LabEntry[]): UnresolvedGroup[] {
  const groups: UnresolvedGroup[] = [];
  const groupedEntries = new Set<LabEntry>();
  let memberCount = 0;

  function addGroup(root: LabEntry): void {
    const members = listMembers(index, root);
    memberCount += members.length;
    if (memberCount > MAX_IMPORT_ROW_COUNT) {
      throw new ApiError(
        'payload_too_large',
        `The bundle's reports list more than ${MAX_IMPORT_ROW_COUNT} results`,
      );
    }

    const observations = members.filter((member) => 'resource' in member);
    groups.push({ root, members, observations });

    for (const observation of observations) {
      groupedEntries.add(observation);
      // A withheld panel is also a group of its own, so that its label covers its members.
      const isWithheldPanel = observation.isWithheld && observation.hasMember.length > 0;
      if (isWithheldPanel && !root.isWithheld) addGroup(observation);
    }
  }

  for (const entry of entries) {
    if (!groupedEntries.has(entry)) addGroup(entry);
  }
  return groups;
}

/** Makes a group of each of `entries` that no earlier one lists, and finds the group's patient. */
export async function groupLabEntries(
  database: Database,
  index: LabIndex,
  entries: LabEntry[],
): Promise<EntryGroup[]> {
  const groups = buildGroups(index, entries);
  const { requirePatientId } = await createPatientResolver(
    database,
    index,
    groups.flatMap(({ root, observations }) => [root, ...observations]),
  );

  return groups.flatMap((group) => {
    const patientId = requirePatientId(group.root);
    if (!patientId) return [];

    for (const observation of group.observations.filter(({ subject }) => subject)) {
      const subjectId = requirePatientId(observation);
      if (subjectId && subjectId !== patientId) {
        index.addError(
          observation.rowNumber,
          'subject',
          `Expected the subject of entry ${group.root.rowNumber}, which lists this Observation`,
        );
      }
    }
    return { ...group, patientId };
  });
}
