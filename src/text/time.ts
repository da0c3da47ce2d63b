const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Formats the length of a session: "24 min", "2 h 5 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) {
    return 'just started';
  }
  const hourCount = Math.floor(durationMs / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return hourCount === 0
    ? `${minuteCount} min`
    : `${hourCount} h ${minuteCount} min`;
}

/** Formats the age of an event. A negative age, after a clock change, is now. */
export function formatAge(ageMs: number): string {
  if (ageMs < SECOND_MS) {
    return 'just now';
  }
  if (ageMs < MINUTE_MS) {
    return `${Math.floor(ageMs / SECOND_MS)} s ago`;
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  const dayCount = Math.floor(ageMs / DAY_MS);
  return dayCount === 1 ? '1 day ago' : `${dayCount} days ago`;
}
