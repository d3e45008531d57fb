export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Each function rejects when the phone has no app for the action. */
export interface ExternalApps {
  dialPhoneNumber: (phone: string) => Promise<void>;
  /** Opens this app's page in the platform's store. */
  openAppStore: () => Promise<void>;
  openDirections: (destination: Coordinates) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  openWebPage: (url: string) => Promise<void>;
}
