import { encodeRowerData } from '../../../../test/packets';
import { createRowerDataHandler } from './ftms-rower';

function readSecondPacket(first, second, intervalMs) {
  const handlePacket = createRowerDataHandler();
  handlePacket(encodeRowerData(first).bytes, 0);
  return handlePacket(encodeRowerData(second).bytes, intervalMs);
}

it.each([
  [5999, 150],
  [6000, 0],
])('after %i ms without progress reports %i W', (intervalMs, expectedWatts) => {
  expect(readSecondPacket({}, {}, intervalMs).watts).toBe(expectedWatts);
});

it('keeps constant watts while the stroke count advances', () => {
  expect(readSecondPacket({}, { strokeCount: 4 }, 9000).watts).toBe(150);
});

it('keeps the watts of a rower whose counters stay at zero', () => {
  expect(readSecondPacket({ strokeCount: 0 }, { strokeCount: 0 }, 9000).watts).toBe(150);
});

it('derives watts from pace when the rower sends no power', () => {
  expect(readSecondPacket({ watts: null }, { watts: null }, 1000).watts).toBeCloseTo(179.2);
});

it('derives no watts once the rower has sent power', () => {
  expect(readSecondPacket({}, { watts: null }, 1000).watts).toBeUndefined();
});
