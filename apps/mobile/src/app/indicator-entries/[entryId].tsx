export { EditEntryScreen as default } from '../../features/indicators/edit-entry-screen';
