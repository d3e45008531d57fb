// The zone equals TIME_ZONE of the test servers. The sv-SE locale formats as `YYYY-MM-DD HH:MM`.
const DATE_TIME_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Istanbul',
  dateStyle: 'short',
  timeStyle: 'short',
});

export function getHospitalDateTime(instant: Date | number): { date: string; time: string } {
  const dateTime = DATE_TIME_FORMAT.format(instant);
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}
