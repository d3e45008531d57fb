export { AddEntryScreen as default } from '../../features/indicators/add-entry-screen';
