import { routes } from '@portal/contract/route-table';
import {
  CalendarDays,
  CalendarOff,
  FileUp,
  HandHeart,
  Hourglass,
  MessagesSquare,
  ScrollText,
  Smartphone,
  Stethoscope,
  Store,
  Undo2,
  UserRoundSearch,
  Wallet,
} from 'lucide-react';
import { AbsencesPage } from './features/appointments/absences-page.tsx';
import { CallRedirectPage } from './features/appointments/call-redirect-page.tsx';
import { ClinicianDayPage } from './features/appointments/clinician-day-page.tsx';
import { ReceptionDayPage } from './features/appointments/reception-day-page.tsx';
import { WaitlistPage } from './features/appointments/waitlist-page.tsx';
import { AuditLogPage } from './features/audit-log/audit-log-page.tsx';
import { ConversationPage } from './features/conversations/conversation-page.tsx';
import { ConversationQueuePage } from './features/conversations/conversation-queue-page.tsx';
import { QueuePage } from './features/home-care/queue-page.tsx';
import { RequestPage } from './features/home-care/request-page.tsx';
import { ImportPage } from './features/imports/import-page.tsx';
import { LedgerPage } from './features/payments/ledger-page.tsx';
import { RefundsPage } from './features/payments/refunds-page.tsx';
import { AccountPage, AccountSearchPage } from './features/people/account-pages.tsx';
import { PatientPage, PatientSearchPage } from './features/people/patient-pages.tsx';
import { StoreReviewPage } from './features/store-review/store-review-page.tsx';
import { absenceMessages } from './i18n/messages/absences.ts';
import { accountMessages } from './i18n/messages/accounts.ts';
import { appointmentMessages } from './i18n/messages/appointments.ts';
import { auditLogMessages } from './i18n/messages/audit-log.ts';
import { clinicianMessages } from './i18n/messages/clinician.ts';
import { conversationMessages } from './i18n/messages/conversations.ts';
import { homeCareMessages } from './i18n/messages/home-care.ts';
import { importMessages } from './i18n/messages/imports.ts';
import { patientMessages } from './i18n/messages/patients.ts';
import { paymentMessages, refundMessages } from './i18n/messages/payments.ts';
import { storeReviewMessages } from './i18n/messages/store-review.ts';
import { waitlistMessages } from './i18n/messages/waitlist.ts';
import type { ConsolePage } from './shell/console-layout.tsx';

/** In menu order. A staff member starts on the first page that their roles allow. */
export const PAGES: ConsolePage[] = [
  {
    path: '/my-day',
    Component: ClinicianDayPage,
    requiredRoute: routes.listClinicianAppointments,
    menuItem: { Icon: Stethoscope, messages: clinicianMessages },
  },
  {
    path: '/my-day/:appointmentId/call',
    Component: CallRedirectPage,
    requiredRoute: routes.createCallLink,
  },
  {
    path: '/questions',
    Component: ConversationQueuePage,
    requiredRoute: routes.listConversationsAsBackOffice,
    menuItem: { Icon: MessagesSquare, messages: conversationMessages },
  },
  {
    path: '/questions/:conversationId',
    Component: ConversationPage,
    requiredRoute: routes.getConversationAsBackOffice,
  },
  {
    path: '/appointments',
    Component: ReceptionDayPage,
    requiredRoute: routes.listAppointmentsAsBackOffice,
    menuItem: { Icon: CalendarDays, messages: appointmentMessages },
  },
  {
    path: '/waitlist',
    Component: WaitlistPage,
    requiredRoute: routes.listWaitlistEntriesAsBackOffice,
    menuItem: { Icon: Hourglass, messages: waitlistMessages },
  },
  {
    path: '/absences',
    Component: AbsencesPage,
    requiredRoute: routes.listDoctorAbsences,
    menuItem: { Icon: CalendarOff, messages: absenceMessages },
  },
  {
    path: '/patients',
    Component: PatientSearchPage,
    requiredRoute: routes.searchPatients,
    menuItem: { Icon: UserRoundSearch, messages: patientMessages },
  },
  {
    path: '/patients/:patientId',
    Component: PatientPage,
    requiredRoute: routes.getPatientAsBackOffice,
  },
  {
    path: '/accounts',
    Component: AccountSearchPage,
    requiredRoute: routes.searchAccounts,
    menuItem: { Icon: Smartphone, messages: accountMessages },
  },
  {
    path: '/accounts/:userId',
    Component: AccountPage,
    requiredRoute: routes.getAccountAsBackOffice,
  },
  {
    path: '/home-care',
    Component: QueuePage,
    requiredRoute: routes.listHomeCareRequestsAsBackOffice,
    menuItem: { Icon: HandHeart, messages: homeCareMessages },
  },
  {
    path: '/home-care/:requestId',
    Component: RequestPage,
    requiredRoute: routes.getHomeCareRequestAsBackOffice,
  },
  {
    path: '/payments',
    Component: LedgerPage,
    requiredRoute: routes.listLedgerEntries,
    menuItem: { Icon: Wallet, messages: paymentMessages },
  },
  {
    path: '/refunds',
    Component: RefundsPage,
    requiredRoute: routes.listDueRefunds,
    menuItem: { Icon: Undo2, messages: refundMessages },
  },
  {
    path: '/import',
    Component: ImportPage,
    requiredRoute: routes.importPatients,
    menuItem: { Icon: FileUp, messages: importMessages },
  },
  {
    path: '/audit-log',
    Component: AuditLogPage,
    requiredRoute: routes.listAuditEntries,
    menuItem: { Icon: ScrollText, messages: auditLogMessages },
  },
  {
    path: '/store-review',
    Component: StoreReviewPage,
    requiredRoute: routes.issueReviewerCode,
    menuItem: { Icon: Store, messages: storeReviewMessages },
  },
];
