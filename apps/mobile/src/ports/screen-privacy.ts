export interface ScreenPrivacy {
  /** Keeps the app's content out of the app switcher. Returns the function that ends this. */
  enableAppSwitcherProtection: () => () => void;
}
