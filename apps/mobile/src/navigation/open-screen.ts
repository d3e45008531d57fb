import { router, type Href } from 'expo-router';

// withAnchor keeps a tab's first screen under the opened one, so that it has a Back button.

/** Opens `href`, also in another tab. A double tap opens it once. */
export function openScreen(href: Href): void {
  router.navigate(href, { withAnchor: true });
}

/** Closes the flow that covers the tabs and shows `href`, a screen inside a tab. */
export function leaveFlow(href: Href): void {
  router.dismissTo(href, { withAnchor: true });
}

/** Goes back, or to Home when a link opened the current screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
