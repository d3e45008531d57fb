import { usePathname, useRouter, useSegments } from 'expo-router';
import { useMarkAsRead } from './notification-queries';

// The router would pass a URL with a scheme or a host to another app.
const APP_ROUTE_PATTERN = /^\/[a-z]/;

/** Returns a function that opens `link` in the Home tab and marks its inbox items as read. */
export function useOpenNotification(): (link: string) => void {
  // Unlike the imported `router`, this one is usable in the first render, as a cold start requires.
  const router = useRouter();
  const [rootSegment] = useSegments();
  const isInboxOpen = usePathname() === '/notifications';
  const markAsRead = useMarkAsRead();
  const isFlowOpen = rootSegment !== undefined && rootSegment !== '(tabs)';

  return (link) => {
    if (!APP_ROUTE_PATTERN.test(link)) return;
    const href = `/(home)${link}`;

    // `link` can select another profile, so the current form or record must not stay open under it.
    if (isFlowOpen) {
      // A single action, so that a form with unsaved input can prevent the whole navigation.
      router.dismissTo(href, { withAnchor: true });
    } else {
      if (!isInboxOpen) router.dismissTo('/');
      router.navigate(href, { withAnchor: true });
    }

    markAsRead.start({ link });
  };
}
