import { classifyAdvertisement, mergeAdvertisements } from './discovery';
import { expandUuid } from './gatt-uuids';

function buildAdvertisement({ services = [], ...overrides }) {
  return {
    deviceId: 'id',
    name: null,
    rssi: -60,
    serviceUuids: services.map(expandUuid),
    ...overrides,
  };
}

it.each([
  [['ce060000'], 'erg'],
  [['1816'], 'erg'],
  [['1826', '180d'], 'erg'],
  [['180d', '1816'], 'hr'],
])('classifies services %j as %s', (services, expectedKind) => {
  expect(classifyAdvertisement(buildAdvertisement({ services })).kind).toBe(expectedKind);
});

it('reads the machine from the name of a PM5', () => {
  expect(classifyAdvertisement(buildAdvertisement({ name: 'PM5 430000003 Ski' })).machine).toBe(
    'ski',
  );
});

it('merges a name and services that arrive separately', () => {
  const merged = mergeAdvertisements(
    buildAdvertisement({ name: 'Strap' }),
    buildAdvertisement({ services: ['180d'] }),
  );

  expect(classifyAdvertisement(merged)).toMatchObject({ name: 'Strap', kind: 'hr' });
});

it('keeps the signal class after one weak advertisement', () => {
  const merged = mergeAdvertisements(
    buildAdvertisement({ rssi: -58 }),
    buildAdvertisement({ rssi: -85 }),
  );

  expect(classifyAdvertisement(merged).signal).toBe('strong');
});
