import type { Geolocation, LocationPermission } from '../../src/ports/geolocation';

/** In Kadıköy, among the sample pharmacies. */
const SAMPLE_POSITION = { latitude: 40.9869, longitude: 29.0266 };

let permission: LocationPermission = 'requestable';

export const previewGeolocation: Geolocation = {
  getPermission: async () => permission,
  requestPermission: async () => {
    permission = window.confirm('Allow access to a sample location?') ? 'granted' : 'denied';
    return permission === 'granted';
  },
  findPosition: async () => SAMPLE_POSITION,
};
