import { parseHex } from '../../../../test/packets';
import { decodeIndoorBikeData } from './indoor-bike-data';
import { decodeRowerData } from './rower-data';

describe('Indoor Bike Data', () => {
  const FULL_RECORD = parseHex(
    'fe1f', // flags: every field
    '100e', // speed: 36 km/h
    '0100', // average speed
    'b500', // cadence: 90.5 rpm
    '0200', // average cadence
    'a08601', // distance: 100000 m
    '0300', // resistance
    'fa00', // power: 250 W
    '0400', // average power
    '0500060007', // energy
    '8c', // heart rate: 140 bpm
    '08', // metabolic equivalent
    '0900', // elapsed time
    '0a00', // remaining time
  );

  it('decodes a record with every field', () => {
    expect(decodeIndoorBikeData(FULL_RECORD)).toEqual({
      speedMps: 10,
      rate: 90.5,
      totalDistanceM: 100000,
      watts: 250,
      hr: 140,
    });
  });

  it('keeps the complete fields of a truncated record', () => {
    expect(decodeIndoorBikeData(FULL_RECORD.subarray(0, 16))).toEqual({
      speedMps: 10,
      rate: 90.5,
      totalDistanceM: 100000,
    });
  });

  it('omits speed when More Data is set', () => {
    expect(decodeIndoorBikeData(parseHex('4100', 'fa00'))).toEqual({ watts: 250 });
  });

  it('ignores padding', () => {
    expect(decodeIndoorBikeData(parseHex('0000', '100e', 'fa00fa00'))).toEqual({ speedMps: 10 });
  });

  it('omits sentinels', () => {
    expect(decodeIndoorBikeData(parseHex('5400', 'ffff', 'ffff', 'ffffff', 'ff7f'))).toEqual({});
  });

  it('reads power as signed', () => {
    expect(decodeIndoorBikeData(parseHex('4100', 'fbff'))).toEqual({ watts: -5 });
  });

  it('finds cadence that is sent without its flag', () => {
    const bytes = parseHex(
      '4800', // flags: average cadence and power
      '100e', // speed
      'b400', // cadence: 90 rpm
      'a000', // average cadence
      'fa00', // power: 250 W
    );

    expect(decodeIndoorBikeData(bytes)).toMatchObject({ rate: 90, watts: 250 });
  });
});

describe('Rower Data', () => {
  it('decodes a record with every field up to heart rate', () => {
    const bytes = parseHex(
      'fe03', // flags
      '31', // stroke rate: 24.5 spm
      '2c01', // stroke count: 300
      '01', // average stroke rate
      'b80b00', // distance: 3000 m
      '7d00', // pace: 125 s
      '0200', // average pace
      'b300', // power: 179 W
      '0300', // average power
      '0400', // resistance
      '0500060007', // energy
      '96', // heart rate: 150 bpm
    );

    expect(decodeRowerData(bytes)).toEqual({
      rate: 24.5,
      strokeCount: 300,
      totalDistanceM: 3000,
      pace500s: 125,
      watts: 179,
      hr: 150,
    });
  });

  it('reads the pace sentinel as a standstill', () => {
    expect(decodeRowerData(parseHex('0900', 'ffff'))).toEqual({ pace500s: 0 });
  });
});
