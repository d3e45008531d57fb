import type { Geolocation } from '../../src/ports/geolocation';

export const previewGeolocation: Geolocation = {};
