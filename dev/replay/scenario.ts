import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { MACHINES } from '~/types/machine';
import { TEST_TYPES } from '~/types/workout';

const COMMANDS = [
  'pause',
  'resume',
  'dropErg',
  'restoreErg',
  'dropHeartRate',
  'restoreHeartRate',
  'suspendTimers',
  'resumeTimers',
  'terminateApp',
] as const;

/** Longer than a workout can last. It also refuses a log with Unix timestamps. */
const MAX_EVENT_TIME_MS = 48 * 3_600_000;

const timeSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_EVENT_TIME_MS));

const commandSchema = v.object({ tMs: timeSchema, command: v.picklist(COMMANDS) });

const packetSchema = v.object({
  tMs: timeSchema,
  characteristic: v.pipe(
    v.string(),
    v.toLowerCase(),
    v.regex(/^([\da-f]{4}){1,2}$/, 'Expected 4 or 8 hexadecimal digits'),
  ),
  hex: v.pipe(
    v.string(),
    v.regex(/^([\da-f]{2})*$/i, 'Expected pairs of hexadecimal digits without separators'),
  ),
});

const scenarioSchema = v.object({
  machine: v.picklist(MACHINES),
  thresholdWatts: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(1))),
  test: v.nullish(v.picklist(TEST_TYPES)),
  events: v.pipe(
    v.array(
      v.lazy((event) =>
        v.is(v.object({ command: v.unknown() }), event) ? commandSchema : packetSchema,
      ),
    ),
    // A log of two characteristics can be a few milliseconds out of order.
    v.sortItems((left, right) => left.tMs - right.tMs),
    v.checkItems(
      (event, index, events) =>
        !('command' in event) || event.command !== 'terminateApp' || index === events.length - 1,
      'command terminateApp must be the last event',
    ),
  ),
});

export type Scenario = v.InferOutput<typeof scenarioSchema>;
export type Command = (typeof COMMANDS)[number];

/** Throws an error that names `path` and the invalid field. */
export function readScenario(path: string): Scenario {
  const text = new TextDecoder().decode(readFileSync(path));
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), scenarioSchema), text, {
    abortEarly: true,
  });
  if (result.success) return result.output;

  const [issue] = result.issues;
  throw new Error(`${path}: ${v.getDotPath(issue) ?? 'scenario'}: ${issue.message}`);
}
