import { useRouter, useSegments } from 'expo-router';
import { useMarkAsRead } from './notification-queries';

// The router would pass a URL with a scheme or a host to another app.
const APP_ROUTE_PATTERN = /^\/[a-z]/;

/** Returns a function that opens the record at `link` and marks its inbox items as read. */
export function useOpenNotification(): (link: string) => void {
  // Unlike the imported `router`, this one is usable in the first render, as a cold start requires.
  const router = useRouter();
  const [rootSegment] = useSegments();
  const markAsRead = useMarkAsRead();
  const isFlowOpen = rootSegment !== undefined && rootSegment !== '(tabs)';

  return (link) => {
    if (!APP_ROUTE_PATTERN.test(link)) return;

    // `link` can select another profile, so a form must not stay open under the record.
    if (isFlowOpen) router.dismissTo(link, { withAnchor: true });
    else router.navigate(link, { withAnchor: true });

    markAsRead.start({ link });
  };
}
