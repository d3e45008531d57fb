import { routes } from '@portal/contract/route-table';
import { sendDocumentFile } from '../../files/send-document-file.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { getToday } from '../../time/hospital-time.ts';
import { getAppointment } from '../appointments/appointment-repository.ts';
import { saveSharingSelection } from './save-sharing-selection.ts';
import { listSharedDocumentLinks, requireSharedDocument } from './shared-document-access.ts';
import { listSharedIndicators } from './shared-indicator-repository.ts';
import { getSharingSelection } from './sharing-repository.ts';

export function registerSharingRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.getSharingSelection, async ({ profile, params }) => {
    const appointment = await getAppointment(database, profile, params.appointmentId);
    return getSharingSelection(database, appointment.id);
  });

  router.addRoute(routes.saveSharingSelection, ({ profile, params, body }) =>
    saveSharingSelection(dependencies, profile, params.appointmentId, body),
  );

  router.addRoute(routes.listSharedItems, async ({ room }) => {
    return {
      indicators: await listSharedIndicators(database, room, getToday(dependencies)),
      documents: await listSharedDocumentLinks(dependencies, room),
    };
  });

  router.addRoute(routes.downloadSharedDocument, async ({ room, params, reply }) => {
    const document = await requireSharedDocument(database, room, params.documentId);
    await sendDocumentFile(dependencies, reply, document);
  });
}
