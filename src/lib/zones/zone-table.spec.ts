import {
  calculateTargetDeviation,
  calculateZonePosition,
  calculateZoneTable,
  findZone,
} from './zone-table';

const TABLE = calculateZoneTable(238);

it('gives the seven ranges of a 238 W threshold', () => {
  const ranges = Object.values(TABLE).map(({ minWatts, maxWatts }) => `${minWatts}-${maxWatts}`);

  expect(ranges).toEqual([
    '0-130',
    '131-180',
    '181-216',
    '217-250',
    '251-286',
    '287-357',
    '358-Infinity',
  ]);
});

it('classifies both bounds of each range into its zone, at every threshold', () => {
  const tables = Array.from({ length: 2824 }, (_, index) => calculateZoneTable(27 + index));

  const misclassifiedRanges = tables.flatMap((table) =>
    Object.values(table).filter(
      ({ zone, minWatts, maxWatts }) =>
        findZone(minWatts, table) !== zone || findZone(maxWatts, table) !== zone,
    ),
  );

  expect(misclassifiedRanges).toEqual([]);
});

it.each([
  [217, 4, 0],
  [250, 4, 1],
  [358, 7, 0],
  [3000, 7, 1],
])('positions %i W in zone %i at %d', (watts, zone, expectedPosition) => {
  expect(calculateZonePosition(watts, TABLE[zone])).toBe(expectedPosition);
});

it('is never over a zone 7 target', () => {
  expect(calculateTargetDeviation(3000, TABLE[7])).toBe(0);
});
