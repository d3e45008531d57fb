export interface CalendarEvent {
  title: string;
  location: string;
  startsAt: string;
  endsAt: string;
}

export interface Calendar {
  /** Opens the system's event dialog. The app gets no access to the user's calendars. */
  openEventDialog: (event: CalendarEvent) => Promise<void>;
}
