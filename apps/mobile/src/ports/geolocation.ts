export type Geolocation = object;
