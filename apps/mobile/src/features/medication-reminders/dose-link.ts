/** Returns the app route that selects `profileId` and opens its doses. */
export function buildDoseLink(profileId: string): string {
  return `/doses?profileId=${profileId}`;
}
