import { Fragment } from 'react';
import type { ScreenPrivacy } from '../../src/ports/screen-privacy';

/** A browser has no app switcher. */
export const previewScreenPrivacy: ScreenPrivacy = {
  enableAppSwitcherProtection: () => () => undefined,
  WindowOverlay: Fragment,
};
