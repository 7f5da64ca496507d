import { parseHex } from '../../../../test/packets';
import { decodePm5AdditionalStatus } from './pm5-additional-status';
import { decodePm5GeneralStatus } from './pm5-general-status';
import { decodePm5StrokeData } from './pm5-stroke-data';

const ADDITIONAL_STATUS_FIELDS = [
  '102700', // elapsed time
  'a00f', // speed: 4 m/s
  '1a', // stroke rate: 26 spm
  '91', // heart rate: 145 bpm
  'd430', // pace
  'd430', // average pace
  '0000', // rest distance
  '000000', // rest time
];

it('decodes general status', () => {
  const bytes = parseHex(
    '102700', // elapsed time
    'a58601', // distance: 10000.5 m
    '020304', // workout type, interval type, workout state
    '01', // rowing state: active
    '040000000000008078', // stroke state to drag factor
  );

  expect(decodePm5GeneralStatus(bytes)).toEqual({ totalDistanceM: 10000.5, rowingState: 1 });
});

it('decodes the 16-byte additional status of old firmware', () => {
  expect(decodePm5AdditionalStatus(parseHex(...ADDITIONAL_STATUS_FIELDS))).toEqual({
    speedMps: 4,
    rate: 26,
    hr: 145,
  });
});

it.each([
  ['00', 'row'],
  ['80', 'ski'],
  ['c0', 'bike'],
  ['40', undefined],
])('decodes machine type 0x%s as %s', (machineType, expectedMachine) => {
  expect(
    decodePm5AdditionalStatus(parseHex(...ADDITIONAL_STATUS_FIELDS, machineType)).machine,
  ).toBe(expectedMachine);
});

it('decodes stroke power', () => {
  expect(decodePm5StrokeData(parseHex('102700', '2c01', '00'.repeat(10)))).toEqual({ watts: 300 });
});

it('ignores the all-zero stroke record of a reset', () => {
  expect(decodePm5StrokeData(new Uint8Array(15))).toEqual({});
});
