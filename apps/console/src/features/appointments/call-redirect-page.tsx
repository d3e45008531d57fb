import { routes } from '@portal/contract/route-table';
import { useEffect, type ReactNode } from 'react';
import { useParams } from 'react-router';
import { useRouteQuery } from '../../api/use-route-query.ts';
import { useMessages } from '../../i18n/language-context.tsx';
import { clinicianMessages } from '../../i18n/messages/clinician.ts';
import { Page } from '../../ui/page.tsx';
import { QueryView } from '../../ui/query-view.tsx';

/** A browser can block a tab that opens after a request, so the tab opens first and requests the link. */
export function CallRedirectPage(): ReactNode {
  const messages = useMessages(clinicianMessages);
  const { appointmentId = '' } = useParams();
  const link = useRouteQuery(routes.createCallLink, { params: { appointmentId } });

  const url = link.data?.url;
  useEffect(() => {
    if (url) location.replace(url);
  }, [url]);

  return (
    <Page title={messages.callTitle}>
      <QueryView query={link} errorOverrides={messages.callErrors}>
        {() => null}
      </QueryView>
    </Page>
  );
}
