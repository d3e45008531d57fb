export { ConversationScreen as default } from '../../../../features/conversations/conversation-screen';
