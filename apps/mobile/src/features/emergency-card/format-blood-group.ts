import type { TFunction } from 'i18next';

/** Returns text such as `A Rh−`. Turkish writes group O as a zero. */
export function formatBloodGroup(bloodGroup: string, t: TFunction): string {
  const aboGroup = bloodGroup.slice(0, -1).replace('O', t('emergencyCard.bloodGroupO'));
  return `${aboGroup} Rh${bloodGroup.endsWith('+') ? '+' : '−'}`;
}
