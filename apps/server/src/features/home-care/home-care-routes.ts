import { routes } from '@portal/contract/route-table';
import { getHomeCareHours } from '../../configuration.ts';
import { BACK_OFFICE_LANGUAGE, buildAccountLanguage } from '../../database/localized-text.ts';
import { createSinglePage } from '../../database/pagination.ts';
import { sendDocumentFile } from '../../files/send-document-file.ts';
import type { Router } from '../../http/router.ts';
import { getPatientContact } from '../../profiles/profile-repository.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { deleteSavedAddress } from './addresses/saved-address-repository.ts';
import { cancelRequest } from './cancel-request.ts';
import { listCatalogueItems } from './catalogue-repository.ts';
import { createRequest } from './create-request.ts';
import { getFormDefaults } from './form-defaults.ts';
import { getFollowUpOffer, getRepeatOffer } from './offers.ts';
import { addPaymentBlocker } from './payments/payment-preconditions.ts';
import { countActiveRequests, listQueueItems } from './queue-repository.ts';
import { correctQuote, quoteRequest } from './quote-request.ts';
import { getFormDocument } from './request-form-document.ts';
import { getAnyHomeCareRequest, getHomeCareRequest, listRequests } from './request-repository.ts';
import { rescheduleRequest } from './reschedule-request.ts';
import { applyStaffTransition, moveVisit } from './staff-changes.ts';

function registerPatientRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listCatalogueItems, ({ session, query }) =>
    listCatalogueItems(database, buildAccountLanguage(session.userId), query),
  );

  router.addRoute(routes.getHomeCareFormDefaults, ({ profile }) =>
    getFormDefaults(dependencies, profile),
  );

  router.addRoute(routes.deleteSavedAddress, ({ profile, params }) =>
    deleteSavedAddress(database, profile, params.addressId),
  );

  router.addRoute(routes.getFollowUpOffer, ({ profile, params }) =>
    getFollowUpOffer(dependencies, profile, params.followUpId),
  );

  router.addRoute(routes.getRepeatOffer, ({ profile, params }) =>
    getRepeatOffer(dependencies, profile, params.requestId),
  );

  router.addRoute(routes.createHomeCareRequest, ({ actor, profile, body }) =>
    createRequest(dependencies, actor, profile, body),
  );

  router.addRoute(routes.listHomeCareRequests, ({ profile, query }) =>
    listRequests(database, profile, query),
  );

  router.addRoute(routes.getHomeCareRequest, async ({ profile, params }) =>
    addPaymentBlocker(dependencies, await getHomeCareRequest(database, profile, params.requestId)),
  );

  router.addRoute(routes.rescheduleHomeCareRequest, async ({ actor, profile, params, body }) => {
    const request = await rescheduleRequest(dependencies, actor, profile, { ...params, ...body });
    return addPaymentBlocker(dependencies, request);
  });

  router.addRoute(routes.cancelHomeCareRequest, ({ actor, profile, params }) =>
    cancelRequest(dependencies, actor, profile, params.requestId),
  );
}

function registerStaffRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.listHomeCareRequestsAsBackOffice, async ({ query, logAccess }) => {
    const page = await listQueueItems(database, query);
    await logAccess({ requestId: page.items.map(({ id }) => id) });
    return page;
  });

  router.addRoute(routes.countHomeCareRequests, async ({ query }) =>
    createSinglePage(await countActiveRequests(database, query.search)),
  );

  router.addRoute(routes.listCatalogueItemsAsBackOffice, ({ query }) =>
    listCatalogueItems(database, BACK_OFFICE_LANGUAGE, query),
  );

  router.addRoute(routes.listCallLabTests, ({ query }) =>
    listCatalogueItems(database, BACK_OFFICE_LANGUAGE, { ...query, type: 'labTest' }),
  );

  router.addRoute(routes.getHomeCareRequestAsBackOffice, async ({ params }) => {
    const request = await getAnyHomeCareRequest(database, params.requestId);
    return {
      ...request,
      patient: await getPatientContact(database, request.profileId),
      preferredHours: getHomeCareHours(dependencies.configuration)[request.timeWindow],
    };
  });

  router.addRoute(routes.downloadHomeCareForm, async ({ params, reply }) =>
    sendDocumentFile(dependencies, reply, await getFormDocument(database, params.requestId)),
  );

  router.addRoute(routes.quoteHomeCareRequest, ({ actor, params, body }) =>
    quoteRequest(dependencies, actor, params.requestId, body),
  );

  router.addRoute(routes.correctHomeCareQuote, ({ actor, params, body }) =>
    correctQuote(dependencies, actor, params.requestId, body),
  );

  router.addRoute(routes.moveHomeVisit, ({ actor, params, body }) =>
    moveVisit(dependencies, actor, params.requestId, body),
  );

  router.addRoute(routes.changeHomeCareStatus, ({ actor, params, body }) =>
    applyStaffTransition(dependencies, actor, params.requestId, body),
  );
}

export function registerHomeCareRoutes(router: Router, dependencies: ServerDependencies): void {
  registerPatientRoutes(router, dependencies);
  registerStaffRoutes(router, dependencies);
}
