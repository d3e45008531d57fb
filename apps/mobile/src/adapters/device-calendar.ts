import { createEventInCalendarAsync } from 'expo-calendar/legacy';
import type { Calendar } from '../ports/calendar';

export const deviceCalendar: Calendar = {
  openEventDialog: async ({ title, location, startsAt, endsAt }) => {
    await createEventInCalendarAsync({
      title,
      location,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
  },
};
