import FitParser from 'fit-file-parser';
import {
  buildSamples,
  buildWorkout,
  buildWorkoutFromSamples,
  START_MS,
} from '../../../test/builders';
import { decodeFit } from '../../../test/decode-fit';
import { encodeFitFile } from './fit-encoder';

const PAUSE_MARKERS = [
  { type: 'pause', t: 60, trigger: 'inactivity' },
  { type: 'resume', t: 90 },
];

async function encodeAndDecode({ workout, track }) {
  return decodeFit((await encodeFitFile(workout, track)).bytes);
}

function buildPausedRide() {
  return buildWorkoutFromSamples(
    buildSamples([60, 200], [30, null], [20, 200], [10, null], [10, 200]),
    PAUSE_MARKERS,
  );
}

it('names the file by the local time at which the workout started', async () => {
  const { workout, track } = await buildWorkoutFromSamples(buildSamples([5, 200]), [], {
    utcOffsetMinutes: 570,
  });

  expect((await encodeFitFile(workout, track)).name).toBe('workout-20270106-0235.fit');
});

it.each([
  ['bike', 'cycling', 'indoor_cycling'],
  ['row', 'rowing', 'indoor_rowing'],
  ['ski', 'cross_country_skiing', 'indoor_skiing'],
])('gives an independent decoder the totals of a %s workout', async (machine, sport, subSport) => {
  const { workout, track } = await buildWorkout({ machine, durationSeconds: 600 });
  const { bytes } = await encodeFitFile(workout, track);

  const { sessions, records } = await new FitParser({ force: false, mode: 'list' }).parseAsync(
    Buffer.from(bytes),
  );

  expect(records).toHaveLength(600);
  expect(sessions).toMatchObject([
    {
      sport,
      sub_sport: subSport,
      total_timer_time: 600,
      total_distance: workout.distanceM,
      avg_power: workout.avgWatts,
      avg_cadence: workout.avgCadence ?? workout.avgStrokeRate,
      avg_heart_rate: workout.avgHr,
    },
  ]);
});

it('writes every field of a sample', async () => {
  const { recordMesgs } = await encodeAndDecode(await buildPausedRide());

  expect(recordMesgs[60]).toMatchObject({
    timestamp: new Date(START_MS + 90_000),
    power: 200,
    cadence: 90,
    heartRate: 140,
    distance: 728,
    speed: 8,
  });
});

it('omits an absent value', async () => {
  const { recordMesgs } = await encodeAndDecode(await buildWorkout({ hasHeartRate: false }));

  expect(recordMesgs[0]).not.toHaveProperty('heartRate');
});

it('writes timer events around a pause', async () => {
  const { eventMesgs } = await encodeAndDecode(await buildPausedRide());

  const events = eventMesgs.map(
    ({ timestamp, eventType, timerTrigger }) =>
      `${(timestamp - START_MS) / 1000} ${eventType} ${timerTrigger}`,
  );
  expect(events).toEqual([
    '0 start manual',
    '60 stopAll auto',
    '90 start auto',
    '130 stopAll manual',
  ]);
});

it('counts gaps but not pauses as timer time', async () => {
  const { sessionMesgs } = await encodeAndDecode(await buildPausedRide());

  expect(sessionMesgs).toMatchObject([{ totalTimerTime: 100, totalElapsedTime: 130 }]);
});

it('writes the threshold and the time in each zone', async () => {
  const { sessionMesgs } = await encodeAndDecode(await buildPausedRide());

  expect(sessionMesgs).toMatchObject([
    { thresholdPower: 238, timeInPowerZone: [0, 0, 90, 0, 0, 0, 0] },
  ]);
});

it('writes a lap for each target', async () => {
  const ride = await buildWorkoutFromSamples(buildSamples([30, 100], [60, 230]), [
    { type: 'lap', t: 30, targetZone: 4 },
  ]);

  const { lapMesgs } = await encodeAndDecode(ride);

  expect(lapMesgs).toMatchObject([
    { totalTimerTime: 30, avgPower: 100, totalDistance: 240 },
    { totalTimerTime: 60, avgPower: 230, totalDistance: 480 },
  ]);
});

it('gives the same bytes at a later time', async () => {
  const { workout, track } = await buildWorkout();
  const firstFile = await encodeFitFile(workout, track);

  jest.useFakeTimers({ now: Date.now() + 86_400_000 });
  const secondFile = await encodeFitFile(workout, track).finally(jest.useRealTimers);

  expect(secondFile.bytes).toEqual(firstFile.bytes);
});

it('yields to timers after each 100 records', async () => {
  const { workout, track } = await buildWorkout({ durationSeconds: 400 });
  const events = [];

  await encodeFitFile(workout, track, (share) => {
    events.push(share * 400);
    setTimeout(() => events.push('timer'), 0);
  });

  expect(events).toEqual([100, 'timer', 200, 'timer', 300, 'timer', 400]);
});

describe('without ArrayBuffer.prototype.resize, as on Hermes', () => {
  const { resize } = ArrayBuffer.prototype;
  beforeEach(() => void delete ArrayBuffer.prototype.resize);
  afterEach(() => void (ArrayBuffer.prototype.resize = resize)); // eslint-disable-line no-extend-native

  it('exports a 12-hour workout', async () => {
    const { workout, track } = await buildWorkout({ durationSeconds: 43_200 });

    const { bytes } = await encodeFitFile(workout, track);

    expect(bytes.length).toBeGreaterThan(43_200 * 15);
  });
});
