import type { ComponentType, ReactNode } from 'react';

export interface ScreenPrivacy {
  /** Keeps the app's content out of the app switcher. Returns the function that ends this. */
  enableAppSwitcherProtection: () => () => void;
  /** Draws `children` above the system views, such as a share sheet, that are open when it mounts. */
  WindowOverlay: ComponentType<{ children: ReactNode }>;
}
