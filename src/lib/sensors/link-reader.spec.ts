import * as fc from 'fast-check';
import { encodePm5GeneralStatus } from '../../../dev/simulator/packet-encoders';
import { encodeBikeData, encodeCrankEvent, encodeCyclingPower } from '../../../test/packets';
import { CHARACTERISTICS } from './gatt-uuids';
import { subscribeToLink } from './link-reader';

/** Delivers `packets` 500 ms apart, on a link that has exactly their characteristics. */
function readPackets(packets, machine = 'bike') {
  const listeners = new Map();
  const values = [];
  let timeMs = 0;
  const link = {
    characteristicUuids: packets.map((packet) => packet.characteristicUuid),
    subscribe: (uuid, listener) => listeners.set(uuid, listener),
  };
  subscribeToLink(link, {
    kind: 'erg',
    clock: { getTimeMs: () => (timeMs += 500) },
    binding: { getMachine: () => machine, onMachineReport: () => undefined },
    onValues: (packetValues) => values.push(packetValues),
  });
  packets.forEach(({ characteristicUuid, bytes }) => listeners.get(characteristicUuid)?.(bytes));
  return values;
}

it('ignores FTMS on a monitor with the Concept2 service', () => {
  expect(readPackets([encodePm5GeneralStatus(0, false), encodeBikeData({})])).toMatchObject([
    { watts: 0 },
  ]);
});

it('prefers FTMS watts to Cycling Power watts', () => {
  const values = readPackets([
    encodeCyclingPower(111),
    encodeBikeData({ watts: 200 }),
    encodeCyclingPower(111),
  ]);

  expect(values.map(({ watts }) => watts)).toEqual([111, 200, undefined]);
});

it('takes a missing cadence from CSC', () => {
  expect(
    readPackets([encodeCrankEvent(0, 0), encodeCyclingPower(200), encodeCrankEvent(1, 768)]).at(-1),
  ).toEqual({ rate: 80 });
});

it.each([
  [-20, 0],
  [3000, 3000],
  [3001, undefined],
])('reads %i W as %s', (watts, expectedWatts) => {
  expect(readPackets([encodeBikeData({ watts })])[0].watts).toBe(expectedWatts);
});

it.each(Object.keys(CHARACTERISTICS))('gives only values in range for any bytes on %s', (name) => {
  // The three PM5 characteristics share state, so they are fuzzed together.
  const uuids = Object.entries(CHARACTERISTICS).flatMap(([key, uuid]) =>
    key === name || (key.startsWith('pm5') && name.startsWith('pm5')) ? uuid : [],
  );
  const packet = fc.record({
    characteristicUuid: fc.constantFrom(...uuids),
    bytes: fc.uint8Array({ maxLength: 32, size: 'max' }),
  });

  fc.assert(
    fc.property(
      fc.array(packet, { minLength: 5 }),
      fc.constantFrom('bike', 'row'),
      (packets, machine) =>
        readPackets(packets, machine).every(
          ({ watts = 0, rate = 0, speedMps = 0, hr = 25 }) =>
            Number.isInteger(watts) &&
            Math.min(watts, rate, speedMps) >= 0 &&
            watts <= 3000 &&
            rate <= (machine === 'bike' ? 220 : 120) &&
            speedMps <= 35 &&
            hr >= 25 &&
            hr <= 250,
        ),
    ),
    { seed: name.length, numRuns: 1000 },
  );
});
