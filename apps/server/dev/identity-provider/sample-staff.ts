import type { AccountClaims } from 'oidc-provider';

export interface ProviderAccount extends AccountClaims {
  name: string;
  roles?: string | string[];
}

/** The `email` of the doctor who has the demo account's video appointment. */
export const SAMPLE_CLINICIAN_EMAIL = 'leyla.erkmen@hospital.example';

export const SAMPLE_STAFF: ProviderAccount[] = [
  {
    sub: 'reception',
    name: 'Derya Aydın',
    email: 'derya.aydin@hospital.example',
    roles: ['reception'],
  },
  {
    sub: 'homeCare',
    name: 'Onur Çelik',
    email: 'onur.celik@hospital.example',
    roles: ['homeCare'],
  },
  { sub: 'clinician', name: 'Leyla Erkmen', email: SAMPLE_CLINICIAN_EMAIL, roles: ['clinician'] },
  {
    sub: 'administrator',
    name: 'Seda Yalçın',
    email: 'seda.yalcin@hospital.example',
    roles: ['administrator'],
  },
];
