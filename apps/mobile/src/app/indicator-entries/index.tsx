export { EntryTypeScreen as default } from '../../features/indicators/entry-type-screen';
