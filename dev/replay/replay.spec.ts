import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { replayScenario } from './replay-scenario';
import { readScenario } from './scenario';

const POWER_EVENTS = [0, 1000, 2000].map((tMs) => ({
  tMs,
  characteristic: '2A63',
  hex: '0000c800',
}));
const directory = mkdtempSync(join(tmpdir(), 'replay-'));

function readEvents(events) {
  const path = join(directory, 'scenario.json');
  writeFileSync(path, JSON.stringify({ machine: 'bike', events }));
  return readScenario(path);
}

afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  ['finishes', []],
  ['terminates', [{ tMs: 3000, command: 'terminateApp' }]],
])('returns the stored workout of a scenario that %s', async (_name, lastEvents) => {
  const { workout } = await replayScenario(readEvents([...POWER_EVENTS, ...lastEvents]));

  expect(workout).toMatchObject({ activeSeconds: 3, avgWatts: 200, isKept: true });
});

it('returns no workout for malformed packets', async () => {
  const { workout } = await replayScenario(
    readEvents([{ tMs: 0, characteristic: '2ad2', hex: '44' }]),
  );

  expect(workout).toBeNull();
});

it.each([
  [{ tMs: 0, characteristic: '2a63', hex: 'c80' }, 'hex'],
  [{ tMs: 0, command: 'stop' }, 'command'],
  [{ tMs: -1, command: 'pause' }, 'tMs'],
])('names the file and the field of the invalid event %j', (event, field) => {
  expect(() => readEvents([event])).toThrow(`scenario.json: events.0.${field}:`);
});
