import { formatDistance, formatDuration, formatPace, joinValueAndUnit } from './measurements';

it.each([
  [0, '0:00'],
  [119.6, '2:00'],
  [3604, '1:00:04'],
  [86_400, '24:00:00'],
])('formats %d s as %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

it.each([
  [4, '2:05'],
  [0, '—'],
  [0.2, '—'],
])('formats %d m/s as a pace of %s', (speedMps, expectedText) => {
  expect(formatPace(speedMps).value).toBe(expectedText);
});

it.each([
  [21_700, 'bike', 'km', '21.7 km'],
  [1609, 'bike', 'mi', '1.00 mi'],
  [5000, 'row', 'mi', '5000 m'],
  [null, 'bike', 'km', '—'],
])('formats %s m on %s with unit %s as %s', (distanceM, machine, speedUnit, expectedText) => {
  expect(joinValueAndUnit(formatDistance(distanceM, machine, speedUnit))).toBe(expectedText);
});
