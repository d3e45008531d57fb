export interface CalendarEvent {
  title: string;
  location: string;
  startsAt: string;
  endsAt: string;
}

export interface Calendar {
  /** Opens the system's event dialog. The app never reads the user's calendars. */
  openEventDialog: (event: CalendarEvent) => Promise<void>;
}
