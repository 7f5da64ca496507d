import { parseHex } from '../../../../test/packets';
import { decodeCyclingPower } from './cycling-power';
import { decodeCyclingSpeedCadence } from './cycling-speed-cadence';
import { decodeHeartRate } from './heart-rate';
import { decodeRunningSpeedCadence } from './running-speed-cadence';

const REVOLUTION_FIELDS = [
  '01000080', // wheel count: 2147483649
  '0008', // wheel event time: 2048
  '0a00', // crank count: 10
  '0004', // crank event time: 1024
];
const EXPECTED_REVOLUTIONS = {
  wheelCount: 2147483649,
  wheelTicks: 2048,
  crankCount: 10,
  crankTicks: 1024,
};

it('decodes Cycling Power with its optional fields', () => {
  const bytes = parseHex(
    '3500', // flags: balance, torque, wheel, crank
    'fa00', // power: 250 W
    '64', // pedal balance
    '0101', // accumulated torque
    ...REVOLUTION_FIELDS,
  );

  expect(decodeCyclingPower(bytes)).toEqual({ watts: 250, ...EXPECTED_REVOLUTIONS });
});

it('decodes CSC', () => {
  expect(decodeCyclingSpeedCadence(parseHex('03', ...REVOLUTION_FIELDS))).toEqual(
    EXPECTED_REVOLUTIONS,
  );
});

it('decodes RSC', () => {
  expect(decodeRunningSpeedCadence(parseHex('00', '8003', '2a'))).toEqual({
    speedMps: 3.5,
    rate: 42,
  });
});

it.each([
  ['an 8-bit value', '008c', 140],
  ['a 16-bit value', '010401', 260],
  ['detected skin contact', '068c', 140],
  ['lost skin contact', '048c', undefined],
  ['no value', '00', undefined],
])('decodes heart rate with %s', (_name, hex, expectedHr) => {
  expect(decodeHeartRate(parseHex(hex)).hr).toBe(expectedHr);
});
