/** `inactive` occurs on iOS only, in the app switcher and under a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  /** Reports every change. Returns the function that unsubscribes. */
  subscribeToStatus: (listener: (status: AppStatus) => void) => () => void;
  hideSplashScreen: () => void;
}
