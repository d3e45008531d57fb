import type {
  Conversation,
  ConversationOptions,
  ConversationSummary,
  NewConversation,
  NewMessage,
} from '@portal/contract/conversations';
import { routes } from '@portal/contract/route-table';
import { replaceResponse, type CacheUpdate } from '../../api/cache-updates';
import { useCheckedAction, type CheckedAction } from '../../api/use-checked-action';
import { usePagedRouteQuery, useRouteQuery, type PagedQuery } from '../../api/use-route-query';
import { useSelectedProfile } from '../../session/profile-context';
import type { ViewableQuery } from '../../ui/query-view';

export function useConversationOptions(): ViewableQuery<ConversationOptions> {
  const params = { profileId: useSelectedProfile().id };
  return useRouteQuery(routes.getConversationOptions, { params }, { isPersisted: true });
}

export function useConversations(): PagedQuery<ConversationSummary> {
  const params = { profileId: useSelectedProfile().id };
  return usePagedRouteQuery(routes.listConversations, { params, query: {} }, { isPersisted: true });
}

export function useConversation(conversationId: string): ViewableQuery<Conversation> {
  const params = { profileId: useSelectedProfile().id, conversationId };
  return useRouteQuery(routes.getConversation, { params }, { isPersisted: true });
}

function replaceConversation(profileId: string, conversation: Conversation): CacheUpdate {
  const params = { profileId, conversationId: conversation.id };
  return replaceResponse(routes.getConversation, { params }, conversation);
}

export function useStartConversation(
  onSent: (conversation: Conversation) => void,
): CheckedAction<NewConversation> {
  const { id: profileId } = useSelectedProfile();

  return useCheckedAction<NewConversation, Conversation>({
    change: { topic: 'conversations', profileId },
    sendRequest: (api, body) =>
      api.callRoute(routes.startConversation, { params: { profileId }, body }),
    readRecord: (api, { id: conversationId }) =>
      api.callRoute(routes.getConversation, { params: { profileId, conversationId } }),
    buildCacheUpdates: (conversation) => [replaceConversation(profileId, conversation)],
    onSuccess: onSent,
  });
}

export function useSendMessage(
  conversationId: string,
  onSent: () => void,
): CheckedAction<NewMessage> {
  const { id: profileId } = useSelectedProfile();
  const params = { profileId, conversationId };

  return useCheckedAction<NewMessage, Conversation>({
    change: { topic: 'conversations', profileId, recordId: conversationId },
    sendRequest: (api, body) => api.callRoute(routes.sendConversationMessage, { params, body }),
    readRecord: (api) => api.callRoute(routes.getConversation, { params }),
    hasChange: ({ messages }, sentMessage) => messages.some(({ id }) => id === sentMessage.id),
    buildCacheUpdates: (conversation) => [replaceConversation(profileId, conversation)],
    onSuccess: onSent,
  });
}
