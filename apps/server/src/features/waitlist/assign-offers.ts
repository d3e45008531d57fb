const MAX_PATIENTS_PER_SLOT = 5;
const MAX_NOTIFICATIONS_PER_DAY = 3;

export interface Candidate {
  entryId: string;
  /** The id of the patient, or of the profile while it is not linked. */
  patientKey: string;
  todaysNotificationCount: number;
  /** The freed slots that suit the entry and are new to its patient, earliest first. */
  slotIds: string[];
}

export interface Offer {
  entryId: string;
  slotId: string;
  /** False when another of the patient's offers in the same run has the notification. */
  hasNotification: boolean;
}

/** Gives each of `candidates`, in order, its earliest slot that is not yet offered to enough patients. */
export function assignOffers(candidates: Candidate[]): Offer[] {
  const patientKeysBySlotId = new Map<string, string[]>();
  const notifiedPatientKeys = new Set<string>();
  const offers: Offer[] = [];

  for (const { entryId, patientKey, todaysNotificationCount, slotIds } of candidates) {
    if (todaysNotificationCount >= MAX_NOTIFICATIONS_PER_DAY) continue;

    const listOtherPatientKeys = (id: string): string[] =>
      (patientKeysBySlotId.get(id) ?? []).filter((key) => key !== patientKey);
    const slotId = slotIds.find((id) => listOtherPatientKeys(id).length < MAX_PATIENTS_PER_SLOT);
    if (!slotId) continue;

    offers.push({ entryId, slotId, hasNotification: !notifiedPatientKeys.has(patientKey) });
    patientKeysBySlotId.set(slotId, [...listOtherPatientKeys(slotId), patientKey]);
    notifiedPatientKeys.add(patientKey);
  }
  return offers;
}
