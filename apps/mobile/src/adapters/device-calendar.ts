import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { Calendar } from '../ports/calendar';

// The dialog of the current API needs calendar access on every system. This one needs it before iOS 17 only.
const needsPermission = Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17;

export const deviceCalendar: Calendar = {
  openEventDialog: async ({ title, location, startsAt, endsAt }) => {
    if (needsPermission) await requestCalendarPermissionsAsync();

    await createEventInCalendarAsync({
      title,
      location,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
  },
};
