import { randomUUID } from 'node:crypto';
import type { ClinicalImport } from '@portal/contract/clinical-imports';
import type { ClinicalDetails, NewClinicalItem } from '@portal/contract/clinical-lists';
import type { ClinicalKind } from '@portal/contract/clinical-status';
import type { EmergencyDetails } from '@portal/contract/emergency-card';
import type { ImportRouteDefinition } from '@portal/contract/import-route';
import type { PatientKey } from '@portal/contract/patients';
import { routes } from '@portal/contract/route-table';
import { createUniqueCode } from './directory.ts';
import type { TestBackend } from './test-backend.ts';
import type { TestProfile } from './users.ts';

const LISTS = {
  medication: {
    listRoute: routes.listMedications,
    importRoute: routes.importMedications,
    defaults: { name: 'Ramipril 5 mg', status: 'active' },
  },
  allergy: {
    listRoute: routes.listAllergies,
    importRoute: routes.importAllergies,
    defaults: { name: 'Penicillin', status: 'active' },
  },
  condition: {
    listRoute: routes.listConditions,
    importRoute: routes.importConditions,
    defaults: { name: 'Asthma', status: 'active' },
  },
  immunization: {
    listRoute: routes.listImmunizations,
    importRoute: routes.importImmunizations,
    defaults: { name: 'Tetanus', status: 'completed' },
  },
};

export async function publishClinicalItem(
  server: TestBackend,
  { patientNumber }: PatientKey,
  kind: ClinicalKind,
  overrides: Partial<ClinicalImport> = {},
) {
  const route: ImportRouteDefinition = LISTS[kind].importRoute;
  const item = { code: createUniqueCode(), ...LISTS[kind].defaults, ...overrides, patientNumber };

  await server.backOffice.callRoute(route, { body: { items: [item] } });
  return item;
}

export function createClinicalItem(
  { api, profileId }: TestProfile,
  kind: ClinicalKind,
  overrides: Partial<NewClinicalItem> = {},
) {
  return api.callRoute(routes.createClinicalItem, {
    params: { profileId },
    body: { id: randomUUID(), kind, name: LISTS[kind].defaults.name, ...overrides },
  });
}

export function updateClinicalItem(
  { api, profileId }: TestProfile,
  { id: clinicalItemId }: { id: string },
  body: Partial<ClinicalDetails>,
) {
  return api.callRoute(routes.updateClinicalItem, { params: { profileId, clinicalItemId }, body });
}

export async function listClinicalItems({ api, profileId }: TestProfile, kind: ClinicalKind) {
  const page = await api.callRoute(LISTS[kind].listRoute, { params: { profileId }, query: {} });
  return page.items;
}

export function getEmergencyCard({ api, profileId }: TestProfile) {
  return api.callRoute(routes.getEmergencyCard, { params: { profileId } });
}

export function updateEmergencyDetails(
  { api, profileId }: TestProfile,
  body: Partial<EmergencyDetails>,
) {
  return api.callRoute(routes.updateEmergencyDetails, { params: { profileId }, body });
}
