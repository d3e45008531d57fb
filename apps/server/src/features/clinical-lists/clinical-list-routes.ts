import type { ClinicalItem } from '@portal/contract/clinical-lists';
import type { ClinicalKind } from '@portal/contract/clinical-status';
import type { Page, PageQuery } from '@portal/contract/pagination';
import { routes } from '@portal/contract/route-table';
import type { AuthorizedProfile } from '../../access/profile-access.ts';
import { createSinglePage } from '../../database/pagination.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import {
  addPrescriptionMedications,
  createClinicalItem,
  deleteClinicalItem,
  updateClinicalItem,
} from './change-user-items.ts';
import { findAllergyStatement, getRecordedItem } from './clinical-item-repository.ts';
import { applyItemDates, listClinicalItems, selectItemPage } from './list-clinical-items.ts';

export function registerClinicalListRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  async function listItemPage(
    kind: ClinicalKind,
    { profile, query }: { profile: AuthorizedProfile; query: PageQuery },
  ): Promise<Page<ClinicalItem>> {
    const items = await listClinicalItems(database, profile, [kind], getToday(dependencies));
    return selectItemPage(items, query);
  }

  router.addRoute(routes.listMedications, (request) => listItemPage('medication', request));
  router.addRoute(routes.listConditions, (request) => listItemPage('condition', request));
  router.addRoute(routes.listImmunizations, (request) => listItemPage('immunization', request));
  router.addRoute(routes.listAllergies, async (request) => ({
    ...(await listItemPage('allergy', request)),
    statement: await findAllergyStatement(database, request.profile),
  }));

  router.addRoute(routes.getClinicalItem, async ({ profile, params }) => {
    const item = await getRecordedItem(database, profile, params.clinicalItemId);
    return applyItemDates(item, getToday(dependencies));
  });

  router.addRoute(routes.createClinicalItem, ({ profile, body }) =>
    createClinicalItem(dependencies, profile, body),
  );
  router.addRoute(routes.updateClinicalItem, ({ profile, params, body }) =>
    updateClinicalItem(dependencies, profile, params.clinicalItemId, body),
  );
  router.addRoute(routes.deleteClinicalItem, ({ profile, params }) =>
    deleteClinicalItem(dependencies, profile, params.clinicalItemId),
  );
  router.addRoute(routes.addPrescriptionMedications, async ({ profile, params }) =>
    createSinglePage(await addPrescriptionMedications(dependencies, profile, params.documentId)),
  );
}
