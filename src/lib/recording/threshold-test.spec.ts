import { createRecordingDriver } from '../../../test/recording-driver';
import { createThresholdTest } from './threshold-test';

function startTest(type = 'test8', phase = 'ready') {
  return createRecordingDriver({ test: createThresholdTest(type, phase) });
}

function finishAndGetResult(driver) {
  driver.dispatchEvent({ type: 'finish' });
  return driver.recording.test.result;
}

it.each([
  ['test8', 480, 300, 270, []],
  ['test8', 479, 300, null, ['incomplete']],
  ['test20', 1200, 250, 238, []],
  ['test20', 1199, 250, null, ['incomplete']],
  ['test8', 480, 30, 27, []],
  ['test8', 480, 29, null, ['lowPower']],
])(
  '%s with %i s at %i W gives threshold %s',
  (type, durationSeconds, watts, thresholdWatts, failures) => {
    const driver = startTest(type);

    driver.sendWatts(watts, durationSeconds);

    expect(finishAndGetResult(driver)).toMatchObject({ thresholdWatts, failures });
  },
);

it.each([
  ['silence', 10, []],
  ['silence', 11, ['droppedData']],
  ['disconnection', 10, []],
  ['disconnection', 11, ['droppedData']],
])('counts a %s of %i s in full', (cause, droppedSeconds, failures) => {
  const driver = startTest();
  driver.sendWatts(300, 100);

  if (cause === 'disconnection') driver.dispatchEvent({ type: 'sensorLost', kind: 'erg' });
  driver.advanceSeconds(droppedSeconds);
  driver.sendWatts(300, 380 - droppedSeconds);

  expect(driver.recording.test.result).toMatchObject({ droppedSeconds, failures });
});

it.each([
  [2, 0],
  [4, 12],
])('counts three silences of %i s as %i dropped seconds', (silenceSeconds, expectedSeconds) => {
  const driver = startTest();

  for (let index = 0; index < 3; index += 1) {
    driver.sendWatts(300, 10);
    driver.advanceSeconds(silenceSeconds);
  }

  expect(driver.recording.test.droppedSeconds).toBe(expectedSeconds);
});

it('averages zeros inside the window but not before it', () => {
  const driver = startTest();

  driver.sendWatts(0, 30);
  driver.sendWatts(400, 360);
  driver.sendWatts(0, 120);

  expect(driver.recording.test.result).toMatchObject({ avgWatts: 300, failures: [] });
});

it('excludes the warm-up and the cool-down from the average', () => {
  const driver = startTest('test8', 'warmUp');
  driver.sendWatts(100, 600);

  driver.dispatchEvent({ type: 'beginTest' });
  driver.sendWatts(300, 480);
  driver.sendWatts(80, 120);

  expect(finishAndGetResult(driver).avgWatts).toBe(300);
});

it('allows a pause during the warm-up', () => {
  const driver = startTest('test8', 'warmUp');
  driver.sendWatts(100, 60);
  driver.dispatchEvent({ type: 'pause' });

  driver.dispatchEvent({ type: 'beginTest' });
  driver.sendWatts(300, 480);

  expect(driver.recording.test.result.thresholdWatts).toBe(270);
});

it('fails on a pause inside the window', () => {
  const driver = startTest();
  driver.sendWatts(300, 100);

  driver.dispatchEvent({ type: 'pause' });
  driver.dispatchEvent({ type: 'resume' });
  driver.sendWatts(300, 480);

  expect(finishAndGetResult(driver).failures).toEqual(['paused']);
});

it('allows a new attempt after a failed one', () => {
  const driver = startTest();
  driver.sendWatts(100, 100);
  driver.advanceSeconds(20);

  driver.dispatchEvent({ type: 'beginTest' });
  driver.sendWatts(300, 480);

  expect(driver.recording.test.result.thresholdWatts).toBe(270);
});

it('ignores beginTest during a valid attempt', () => {
  const driver = startTest();
  driver.sendWatts(300, 100);

  driver.dispatchEvent({ type: 'beginTest' });

  expect(driver.recording.test.elapsedSeconds).toBe(100);
});

it('reports a finish during the warm-up', () => {
  const driver = startTest('test8', 'warmUp');

  driver.sendWatts(100, 60);

  expect(finishAndGetResult(driver).failures).toEqual(['notStarted']);
});
