import { buildSamples } from '../../../test/builders';
import { calculateLaps } from './laps';

const SAMPLES = buildSamples([100, 200]);

function buildLapMarker(t, targetZone) {
  return { type: 'lap', t, targetZone };
}

it('gives one lap without markers', async () => {
  expect(await calculateLaps({ samples: SAMPLES, markers: [] }, 238)).toMatchObject([
    { startT: 0, endT: 100, targetZone: null },
  ]);
});

it('starts a lap when the target is set and when it is cleared', async () => {
  const laps = await calculateLaps(
    { samples: SAMPLES, markers: [buildLapMarker(20, 4), buildLapMarker(50, null)] },
    238,
  );

  expect(laps.map(({ durationSeconds, targetZone }) => [durationSeconds, targetZone])).toEqual([
    [20, null],
    [30, 4],
    [50, null],
  ]);
});

it('keeps the last of two taps in one second', async () => {
  expect(
    await calculateLaps(
      { samples: SAMPLES, markers: [buildLapMarker(0, 4), buildLapMarker(0, 5)] },
      238,
    ),
  ).toMatchObject([{ targetZone: 5 }]);
});

it('divides a pause between the laps that it overlaps', async () => {
  const markers = [
    { type: 'pause', t: 10, trigger: 'user' },
    buildLapMarker(25, 4),
    { type: 'resume', t: 40 },
  ];

  const laps = await calculateLaps(
    { samples: buildSamples([10, 200], [30, null], [20, 200]), markers },
    238,
  );

  expect(laps.map(({ durationSeconds }) => durationSeconds)).toEqual([10, 20]);
});
