import { expect, test } from 'vitest';
import { completeAddress, isServedAddress } from '../src/home-care-areas.ts';

const AREA = { city: 'İstanbul', district: 'Kadıköy' };

test.each([
  'Moda Cad. 5, Kadıköy, İstanbul',
  'MODA CAD. NO:5 KADIKOY/ISTANBUL',
  'moda cad 5 kadikoy - istanbul, Türkiye',
  'Moda Cad. 5\nKadıköy 34710 İstanbul',
  'İstanbul, Kadıköy, Moda Cad. 5',
  'Moda Cad. 5 Kadıköy\\İstanbul',
  'Moda Cad. 5, Kadıköy — İstanbul',
  'İstanbul ili, Kadıköy ilçesi, Moda Cad. 5',
  'Moda Cad. 5 İlçe: Kadıköy İl: İstanbul',
])('%j is in the area', (address) => {
  expect(isServedAddress(address, [AREA])).toBe(true);
});

test.each([
  'Moda Cad. 5',
  'Moda Cad. 5, Kadıköy, Yalova',
  'Kadıköy Sokak 3, Silivri, İstanbul',
  'İstanbul Caddesi 8, Kadıköy, Yalova',
  'Eskikadıköy, İstanbul',
])('%j is outside the area', (address) => {
  expect(isServedAddress(address, [AREA])).toBe(false);
});

test.each(['Moda Cad. 5', 'Moda Cad. 5, Kadıköy', 'Moda Cad. 5, Kadıköy, İstanbul'])(
  'completing %j names the district and the city once',
  (address) => {
    expect(completeAddress(address, AREA)).toBe('Moda Cad. 5, Kadıköy, İstanbul');
  },
);
