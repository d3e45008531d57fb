export { NewConversationScreen as default } from '../features/conversations/new-conversation-screen';
