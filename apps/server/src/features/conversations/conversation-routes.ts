import { routes } from '@portal/contract/route-table';
import { sendDocumentFile } from '../../files/send-document-file.ts';
import { requireRecord } from '../../http/require-record.ts';
import type { Router } from '../../http/router.ts';
import type { ServerDependencies } from '../../server-dependencies.ts';
import { countConversations, listConversations } from './conversation-repository.ts';
import { getConversation } from './get-conversation.ts';
import { listQueueRows } from './queue-repository.ts';
import { sendConversationMessage, startConversation } from './send-messages.ts';
import { closeConversation, replyToConversation } from './staff-changes.ts';
import { getStaffConversation, getUnitScope } from './staff-reads.ts';
import { listAcceptingUnits } from './unit-repository.ts';

function registerPatientRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  router.addRoute(routes.getConversationOptions, async ({ profile }) => ({
    units: await listAcceptingUnits(database, profile),
    ...(await countConversations(database, profile)),
  }));

  router.addRoute(routes.listConversations, ({ profile, query }) =>
    listConversations(database, profile, query),
  );

  router.addRoute(routes.getConversation, ({ profile, params }) =>
    getConversation(database, profile, params.conversationId),
  );

  router.addRoute(routes.startConversation, ({ actor, profile, body }) =>
    startConversation(dependencies, actor, profile, body),
  );

  router.addRoute(routes.sendConversationMessage, ({ actor, profile, params, body }) =>
    sendConversationMessage(dependencies, actor, profile, { ...params, ...body }),
  );
}

function registerBackOfficeRoutes(router: Router, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  router.addRoute(routes.listConversationsAsBackOffice, async ({ staff, query, logAccess }) => {
    const scope = await getUnitScope(database, staff);
    const page = await listQueueRows(database, scope, query, clock.now());

    await logAccess({ conversationId: page.items.map(({ id }) => id) });
    return page;
  });

  router.addRoute(routes.getConversationAsBackOffice, ({ staff, params }) =>
    getStaffConversation(dependencies, staff, params.conversationId),
  );

  router.addRoute(routes.downloadConversationDocument, async ({ staff, params, reply }) => {
    const { documents } = await getStaffConversation(dependencies, staff, params.conversationId);
    const document = requireRecord(
      documents.find(({ id }) => id === params.documentId),
      `documentId=${params.documentId}`,
    );
    await sendDocumentFile(dependencies, reply, document);
  });

  router.addRoute(routes.replyToConversation, ({ actor, staff, params, body }) =>
    replyToConversation(dependencies, { actor, staff }, params.conversationId, body),
  );

  router.addRoute(routes.closeConversation, ({ actor, staff, params, body }) =>
    closeConversation(dependencies, { actor, staff }, params.conversationId, body),
  );
}

export function registerConversationRoutes(router: Router, dependencies: ServerDependencies): void {
  registerPatientRoutes(router, dependencies);
  registerBackOfficeRoutes(router, dependencies);
}
