import { routes } from '@portal/contract/route-table';
import { sendDocumentFile } from '../../files/send-document-file.ts';
import { Router } from '../../http/router.ts';
import { buildProfileLookup } from '../../profiles/record-visibility.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getAppointment } from '../appointments/appointment-repository.ts';
import { sendHealthSummary } from '../health-summary/send-health-summary.ts';
import { handleDownloadError } from './download-error-page.ts';
import { saveSharingSelection } from './save-sharing-selection.ts';
import { listSharedItems, requireSharedDocument, requireSummarySelection } from './shared-items.ts';
import { getSharingSelection } from './sharing-repository.ts';

function addDownloadRoutes(router: Router, dependencies: ServerDependencies): void {
  router.addRoute(routes.downloadSharedDocument, async ({ room, params, reply }) => {
    const document = await requireSharedDocument(dependencies, room, params.documentId);
    await sendDocumentFile(dependencies, reply, document);
  });

  router.addRoute(routes.downloadSharedSummary, async ({ room, params, query, reply }) => {
    const { profileId, ownerUserId, period } = await requireSummarySelection(
      dependencies,
      room,
      params.summaryId,
    );

    await sendHealthSummary(dependencies, reply, {
      profile: buildProfileLookup(profileId, dependencies.clock.now()),
      ownerUserId,
      requesterId: room.id,
      period,
      language: query.language,
    });
  });
}

export function registerSharingRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.getSharingSelection, async ({ profile, params }) => {
    const appointment = await getAppointment(database, profile, params.appointmentId);
    return getSharingSelection(database, profile, appointment.id);
  });

  router.addRoute(routes.saveSharingSelection, ({ profile, params, body }) =>
    saveSharingSelection(dependencies, profile, params.appointmentId, body),
  );

  router.addRoute(routes.listSharedItems, ({ room }) => listSharedItems(dependencies, room));

  router.server.register((scope, _options, onRegistered) => {
    scope.setErrorHandler(handleDownloadError);
    addDownloadRoutes(new Router(scope, dependencies), dependencies);
    onRegistered();
  });
}
