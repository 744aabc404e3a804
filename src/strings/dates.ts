const time = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });
/** A release date has no time of day, so it must not shift with the phone's time zone. */
const month = new Intl.DateTimeFormat('en', { month: 'short', year: 'numeric', timeZone: 'UTC' });

/** "today, 09:14", or the date for any earlier day. */
export function formatMoment(moment: number, now: number): string {
  const isToday = day.format(moment) === day.format(now);
  return isToday ? `today, ${time.format(moment)}` : day.format(moment);
}

export function formatMonth(isoDate: string): string {
  return month.format(Date.parse(isoDate));
}
