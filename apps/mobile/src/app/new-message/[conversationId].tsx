export { NewMessageScreen as default } from '../../features/conversations/new-message-screen';
