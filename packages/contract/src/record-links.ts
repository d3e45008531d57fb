const PATH_BY_RECORD_KIND = {
  appointment: '/appointments',
  clinicalItem: '/clinical-items',
  conversation: '/conversations',
  document: '/records',
  labReport: '/lab-results',
  homeCareRequest: '/home-care',
  profile: '/family',
  visit: '/visits',
  waitlistEntry: '/waitlist',
};

export const FAMILY_LINK = PATH_BY_RECORD_KIND.profile;

export type LinkedRecordKind = keyof typeof PATH_BY_RECORD_KIND;

/** Returns the app route that selects `profileId` and opens the record. */
export function buildRecordLink(
  kind: LinkedRecordKind,
  recordId: string,
  profileId: string,
): string {
  return `${PATH_BY_RECORD_KIND[kind]}/${recordId}?profileId=${profileId}`;
}

/** Returns the app route that selects `profileId` and opens its medicines. */
export function buildMedicationListLink(profileId: string): string {
  return `/clinical-lists/medication?profileId=${profileId}`;
}
