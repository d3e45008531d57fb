export interface ScreenPrivacy {
  /** Keeps the app's content out of the system's app switcher. */
  enableAppSwitcherProtection: () => Promise<void>;
  disableAppSwitcherProtection: () => Promise<void>;
}
