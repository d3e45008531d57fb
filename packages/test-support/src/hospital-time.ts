// Equals TIME_ZONE of the test servers. The sv-SE locale formats as `YYYY-MM-DD HH:MM:SS`.
const HOSPITAL_TIME_ZONE = 'Europe/Istanbul';

export function getHospitalDateTime(instant: Date | number): { date: string; time: string } {
  const dateTime = new Date(instant).toLocaleString('sv-SE', { timeZone: HOSPITAL_TIME_ZONE });
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}
