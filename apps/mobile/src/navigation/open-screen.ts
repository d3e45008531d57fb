import { router, type Href } from 'expo-router';

// withAnchor keeps a tab's first screen under the opened one, so that it has a Back button.

/** Opens `href` in the current tab if it has the route, else in another. A double tap opens it once. */
export function openScreen(href: Href): void {
  router.navigate(href, { withAnchor: true });
}

/**
 * Closes every screen above `href`, a screen inside a tab. A flow is outside the tabs, so a shared
 * route must name its tab, as in `/(home-care)/home-care/1`.
 */
export function leaveFlow(href: Href): void {
  router.dismissTo(href, { withAnchor: true });
}

/** Goes back, or to Home when a link opened the current screen. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes a single screen that covers the tabs, and shows `href` in the tab that opened it. */
export function returnToTab(href: Href): void {
  closeScreen();
  openScreen(href);
}
