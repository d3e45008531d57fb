export { WaitlistEntryScreen as default } from '../../../../features/waitlist/waitlist-entry-screen';
