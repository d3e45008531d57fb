import type { Geolocation } from '../ports/geolocation';

export const deviceGeolocation: Geolocation = {};
