import { AppShell, NavLink } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { RouteDefinition } from '@portal/contract/route';
import { canCallRoute } from '@portal/contract/staff-roles';
import type { LucideIcon } from 'lucide-react';
import type { ComponentType, ReactNode } from 'react';
import { Navigate, NavLink as RouterNavLink, Route, Routes, ScrollRestoration } from 'react-router';
import type { MessageTable } from '../i18n/define-messages.ts';
import { useLanguage, useMessages } from '../i18n/language-context.tsx';
import { sessionMessages } from '../i18n/messages/session.ts';
import { useSession } from '../session/session-context.tsx';
import { Header, HEADER_HEIGHT } from '../ui/header.tsx';
import { MAIN_ELEMENT_ID } from '../ui/theme.ts';
import { StaffMenu } from './staff-menu.tsx';

const MENU_WIDTH = 196;

export interface ConsolePage {
  path: string;
  Component: ComponentType;
  /** The page exists for the staff whose roles may call this route. */
  requiredRoute: RouteDefinition;
  menuItem?: { Icon: LucideIcon; messages: MessageTable<{ title: string }> };
}

export function ConsoleLayout({ pages }: { pages: ConsolePage[] }): ReactNode {
  const messages = useMessages(sessionMessages);
  const { language } = useLanguage();
  const { staff } = useSession();

  const allowedPages = pages.filter((page) => canCallRoute(staff.roles, page.requiredRoute));
  const [firstPage] = allowedPages;

  return (
    <AppShell
      header={{ height: HEADER_HEIGHT }}
      navbar={{ width: MENU_WIDTH, breakpoint: 0 }}
      padding="lg"
    >
      <Header>
        <StaffMenu />
      </Header>

      <AppShell.Navbar p="xs" aria-label={messages.menu}>
        {allowedPages.map(
          ({ path, menuItem }) =>
            menuItem && (
              <NavLink
                key={path}
                component={RouterNavLink}
                to={path}
                className="menu-item"
                label={menuItem.messages[language].title}
                leftSection={<menuItem.Icon size={18} />}
              />
            ),
        )}
      </AppShell.Navbar>

      <AppShell.Main id={MAIN_ELEMENT_ID}>
        <Routes>
          {allowedPages.map(({ path, Component }) => (
            <Route key={path} path={path} element={<Component />} />
          ))}
          {firstPage && <Route path="*" element={<Navigate to={firstPage.path} replace />} />}
        </Routes>
        <Notifications position="bottom-left" />
      </AppShell.Main>
      <ScrollRestoration />
    </AppShell>
  );
}
