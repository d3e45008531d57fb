import type { Hospital } from '@portal/contract/directory';

export function formatHospitalAddress({ address, district, city }: Hospital): string {
  return `${address}, ${district}, ${city}`;
}
