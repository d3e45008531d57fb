export interface SentItem {
  name: string | undefined;
  isRetraction: boolean;
}

/** The stored resources of merged patients that have one key. A retracted one has no name. */
interface Candidates {
  ids: string[];
  /** The id that the key has under the surviving patient. */
  defaultId: string;
  nameById: Map<string, string>;
}

/**
 * A sender can number resources per patient, so clinical items with one key and different names are
 * not copies of each other. Returns the ids that `item` is a version of.
 */
export function selectItemCopies(
  item: SentItem | undefined,
  { ids, defaultId, nameById }: Candidates,
): string[] {
  if (!item || ids.length < 2) return ids;

  if (item.name) {
    const sameNameIds = ids.filter((id) => nameById.get(id) === item.name);
    if (sameNameIds.length > 0) return sameNameIds;

    const retractedIds = ids.filter((id) => !nameById.has(id));
    if (item.isRetraction && retractedIds.length > 0) return retractedIds;
  }

  const storedNames = new Set(ids.flatMap((id) => nameById.get(id) ?? []));
  if (storedNames.size < 2) return ids;

  return ids.includes(defaultId) ? [defaultId] : ids.slice(0, 1);
}
