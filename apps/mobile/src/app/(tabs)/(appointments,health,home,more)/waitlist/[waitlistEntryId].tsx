export { WaitlistEntryScreen as default } from '../../../../features/appointments/waitlist/waitlist-entry-screen';
