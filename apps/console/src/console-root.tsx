import { MantineProvider } from '@mantine/core';
import { SIGN_IN_RESULT_PATH } from '@portal/contract/staff-sessions';
import type { ReactNode } from 'react';
import { createHashRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { LanguageProvider } from './i18n/language-context.tsx';
import { PAGES } from './pages.ts';
import { SessionGate } from './session/session-gate.tsx';
import { SignInResultPage } from './session/sign-in-pages.tsx';
import { ConsoleLayout } from './shell/console-layout.tsx';
import { CrashPage } from './shell/crash-page.tsx';
import { resolveCssVariables, THEME } from './ui/theme.ts';

// The location is in the fragment, so the server has one file to serve under any path prefix.
const router = createHashRouter([
  { path: SIGN_IN_RESULT_PATH, element: <SignInResultPage /> },
  {
    path: '*',
    element: (
      <SessionGate>
        <ConsoleLayout pages={PAGES} />
      </SessionGate>
    ),
    errorElement: <CrashPage />,
  },
]);

export function ConsoleRoot(): ReactNode {
  return (
    <MantineProvider
      theme={THEME}
      cssVariablesResolver={resolveCssVariables}
      forceColorScheme="light"
    >
      <LanguageProvider>
        <RouterProvider router={router} />
      </LanguageProvider>
    </MantineProvider>
  );
}
