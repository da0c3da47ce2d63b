import {formatAge, formatDuration} from 'src/text/time';

test.each([
  [-5000, 'just now'],
  [59_999, '59 s ago'],
  [60_000, '1 min ago'],
  [3_600_000, '1 h ago'],
  [86_400_000, '1 day ago'],
  [3 * 86_400_000, '3 days ago'],
])('formats an age of %d ms as "%s"', (ageMs, expectedText) => {
  expect(formatAge(ageMs)).toBe(expectedText);
});

test.each([
  [59_999, 'just started'],
  [24 * 60_000, '24 min'],
  [125 * 60_000, '2 h 5 min'],
])('formats a duration of %d ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});
