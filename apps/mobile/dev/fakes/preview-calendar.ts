import type { Calendar } from '../../src/ports/calendar';

export const previewCalendar: Calendar = {
  openEventDialog: ({ title, location, startsAt }) =>
    Promise.resolve(window.alert(`Calendar event\n\n${title}\n${location}\n${startsAt}`)),
};
