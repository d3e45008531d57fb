import { routes } from '@portal/contract/route-table';
import { HandHeart, Undo2, Wallet } from 'lucide-react';
import { QueuePage } from './features/home-care/queue-page.tsx';
import { RequestPage } from './features/home-care/request-page.tsx';
import { LedgerPage } from './features/payments/ledger-page.tsx';
import { RefundsPage } from './features/payments/refunds-page.tsx';
import { homeCareMessages } from './i18n/messages/home-care.ts';
import { paymentMessages, refundMessages } from './i18n/messages/payments.ts';
import type { ConsolePage } from './shell/console-layout.tsx';

/** In menu order. A staff member starts on the first page that their roles allow. */
export const PAGES: ConsolePage[] = [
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
];
