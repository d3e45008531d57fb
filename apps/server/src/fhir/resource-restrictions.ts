import type { RequestedRestrictions } from '@portal/contract/record-restrictions';
import type { Transaction } from '../database/database.ts';
import { createValidationError } from '../http/validation-error.ts';
import { ImportTimeConverter } from '../imports/import-time-converter.ts';
import { findStoredRestrictions, type Restrictions } from './resource-version-repository.ts';
import type { ImportOutcome } from './resource-versions.ts';

export const UNRESTRICTED: Restrictions = { releaseAt: null, selfOnly: false };

/** A resource and those that it lists, which all have the same restrictions. */
export interface ResourceGroup {
  rootId: string;
  memberIds: string[];
  hasSelfOnlyLabel: boolean;
}

/** The result has a property only for a parameter that was sent. */
export function convertRequestedRestrictions(
  { releaseAt, selfOnly }: RequestedRestrictions,
  timeZone: string,
): Partial<Restrictions> {
  const converter = new ImportTimeConverter(timeZone);
  const instant = converter.convertDateTime(releaseAt, { field: 'releaseAt' });

  if (converter.errors.length > 0) throw createValidationError(converter.errors);

  return {
    ...(releaseAt !== undefined && { releaseAt: instant }),
    ...(selfOnly !== undefined && { selfOnly }),
  };
}

function getReleaseMs({ releaseAt }: Restrictions): number {
  return releaseAt ? Date.parse(releaseAt) : -Infinity;
}

/** Returns the stricter value of each restriction. */
function combineRestrictions(first: Restrictions, second = UNRESTRICTED): Restrictions {
  return {
    releaseAt: getReleaseMs(first) > getReleaseMs(second) ? first.releaseAt : second.releaseAt,
    selfOnly: first.selfOnly || second.selfOnly,
  };
}

function areSameRestrictions(first: Restrictions, second = UNRESTRICTED): boolean {
  return first.selfOnly === second.selfOnly && getReleaseMs(first) === getReleaseMs(second);
}

/**
 * Returns the restrictions that change, by resource id. Only `requested` lifts a restriction, so a
 * correction without the label or the parameters discloses nothing.
 */
export async function findRestrictionChanges(
  transaction: Transaction,
  groups: ResourceGroup[],
  resources: { id: string; outcome: ImportOutcome }[],
  requested: Partial<Restrictions>,
): Promise<Map<string, Restrictions>> {
  const allIds = groups.flatMap(({ rootId, memberIds }) => [rootId, ...memberIds]);
  const storedById = await findStoredRestrictions(transaction, allIds);
  const outcomeById = new Map(resources.map(({ id, outcome }) => [id, outcome]));

  const restrictionsById = new Map<string, Restrictions>();
  for (const { rootId, memberIds, hasSelfOnlyLabel } of groups) {
    const ids = [rootId, ...memberIds];
    const stored = ids.reduce(
      (result, id) => combineRestrictions(result, storedById.get(id)),
      UNRESTRICTED,
    );
    const sent = combineRestrictions(
      { ...stored, ...requested },
      { selfOnly: hasSelfOnlyLabel, releaseAt: null },
    );

    // A delayed copy of an earlier version must not release the current one.
    const isOutdated = ids.some((id) => outcomeById.get(id) === 'outdated');
    const restrictions = isOutdated ? combineRestrictions(sent, stored) : sent;

    for (const id of ids) {
      restrictionsById.set(id, combineRestrictions(restrictions, restrictionsById.get(id)));
    }
  }

  return new Map(
    [...restrictionsById].filter(
      ([id, restrictions]) => !areSameRestrictions(restrictions, storedById.get(id)),
    ),
  );
}
