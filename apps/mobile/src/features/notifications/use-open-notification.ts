import { useSegments } from 'expo-router';
import { leaveFlow, openScreen } from '../../navigation/open-screen';
import { useMarkAsRead } from './notification-queries';

// The router would pass a URL with a scheme or a host to another app.
const APP_ROUTE_PATTERN = /^\/[a-z]/;

/** Returns a function that opens the record at `link` and marks its inbox items as read. */
export function useOpenNotification(): (link: string) => void {
  const [rootSegment] = useSegments();
  const markAsRead = useMarkAsRead();
  const isFlowOpen = rootSegment !== undefined && rootSegment !== '(tabs)';

  return (link) => {
    if (!APP_ROUTE_PATTERN.test(link)) return;

    // `link` can select another profile, so a form must not stay open under the record.
    if (isFlowOpen) leaveFlow(link);
    else openScreen(link);

    markAsRead.start({ link });
  };
}
