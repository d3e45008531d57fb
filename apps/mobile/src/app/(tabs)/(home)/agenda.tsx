export { AgendaScreen as default } from '../../../features/agenda/agenda-screen';
