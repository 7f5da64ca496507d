import { createRecordingDriver } from '../../../test/recording-driver';

let driver;

beforeEach(() => {
  driver = createRecordingDriver();
});

describe('sampling', () => {
  it('starts the clock at the first watts reading', () => {
    driver.advanceSeconds(45.5);

    driver.sendWatts(200, 2);

    expect(driver.samples.map(({ t }) => t)).toEqual([0, 1]);
  });

  it('holds a reading for 3 s and then leaves a gap', () => {
    driver.sendReading({ watts: 200 });

    driver.advanceSeconds(10);
    driver.sendWatts(100, 1);

    expect(driver.samples.map(({ t }) => t)).toEqual([0, 1, 2, 10]);
  });

  it('holds nothing after the erg disconnects', () => {
    driver.sendWatts(200, 1);

    driver.dispatchEvent({ type: 'sensorLost', kind: 'erg' });
    driver.advanceSeconds(5);

    expect(driver.samples).toHaveLength(1);
  });

  it('merges the fields of split packets', () => {
    driver.sendReading({ rate: 90.5 });

    driver.sendWatts(200, 1);

    expect(driver.samples).toMatchObject([{ watts: 200, cadence: 91, speedMps: null }]);
  });

  it('uses relayed heart rate only after the value of the strap has expired', () => {
    driver.sendReading({ kind: 'hr', hr: 150 });

    driver.sendWatts(200, 6, { hr: 90 });

    expect(driver.samples.map(({ hr }) => hr)).toEqual([150, 150, 150, 150, 150, 90]);
  });

  it('displays the 3-second average and stores unsmoothed watts', () => {
    driver.sendWatts(100, 5);

    driver.sendWatts(400, 1);

    expect([driver.recording.display.watts, driver.samples.at(-1).watts]).toEqual([200, 400]);
  });

  it('counts zone time by the 3-second average', () => {
    driver.sendWatts(100, 5);

    driver.sendWatts(400, 3);

    expect(driver.getWorkout().zoneSeconds).toEqual([5, 0, 1, 0, 0, 1, 1]);
  });
});

describe('auto-pause', () => {
  it('does not count pedalling at zero watts', () => {
    driver.sendWatts(0, 200, { rate: 40 });

    expect(driver.recording.status).toBe('recording');
  });

  it('restarts its count after a gap', () => {
    driver.sendWatts(0, 170);

    driver.advanceSeconds(5);
    driver.sendWatts(0, 170);

    expect(driver.recording.status).toBe('recording');
  });

  it.each([
    [1, 'paused'],
    [2, 'recording'],
  ])('after %i s of power is %s', (poweredSeconds, expectedStatus) => {
    driver.sendWatts(0, 200);

    driver.sendWatts(100, poweredSeconds);

    expect(driver.recording.status).toBe(expectedStatus);
  });

  it('applies the erg-loss deadline retroactively', () => {
    driver.sendWatts(200, 60);
    driver.dispatchEvent({ type: 'sensorLost', kind: 'erg' });

    driver.advanceSeconds(600);

    expect(driver.recording.markers).toEqual([{ type: 'pause', t: 180, trigger: 'ergLoss' }]);
  });
});

describe('user pause', () => {
  beforeEach(() => {
    driver.sendWatts(200, 10, { distanceDeltaM: 0 });
    driver.dispatchEvent({ type: 'pause' });
  });

  it('holds while power continues', () => {
    driver.sendWatts(200, 30);

    expect(driver.recording.status).toBe('paused');
  });

  it('ends when power returns after a stop', () => {
    driver.sendWatts(0, 1);
    driver.sendWatts(200, 2);

    expect(driver.recording.status).toBe('recording');
  });

  it('excludes its distance', () => {
    driver.sendWatts(200, 30, { distanceDeltaM: 8 });
    driver.dispatchEvent({ type: 'resume' });
    driver.sendWatts(200, 2, { distanceDeltaM: 8 });

    expect(driver.getWorkout().distanceM).toBe(16);
  });

  it.each([
    [7199, 'paused'],
    [7200, 'completed'],
  ])('after %i s leaves the workout %s', (pausedSeconds, expectedStatus) => {
    driver.advanceSeconds(pausedSeconds);

    expect(driver.recording.status).toBe(expectedStatus);
  });
});

describe('time limits', () => {
  it('completes a workout at 24 hours', () => {
    driver.sendWatts(200, 86_410);

    expect([driver.recording.status, driver.samples.length]).toEqual(['completed', 86_400]);
  });

  it('completes a workout that has waited 2 hours for an erg', () => {
    driver.advanceSeconds(7200);

    expect(driver.recording.status).toBe('completed');
  });
});

describe('summary', () => {
  it('includes zeros in average watts but not in average cadence', () => {
    driver.sendWatts(200, 10, { rate: 90 });
    driver.sendWatts(0, 10, { rate: 0 });

    expect(driver.getWorkout()).toMatchObject({ avgWatts: 100, avgCadence: 90 });
  });

  it('drops gap and paused time after the last sample', () => {
    driver.sendWatts(200, 60);
    driver.dispatchEvent({ type: 'sensorLost', kind: 'erg' });

    driver.advanceSeconds(600);

    expect(driver.getWorkout()).toMatchObject({
      gapSeconds: 0,
      pausedSeconds: 0,
      endedAt: '2027-01-05T17:06:00.000Z',
    });
  });

  it.each([
    [200, 59, false],
    [200, 60, true],
    [0, 100, false],
  ])('for %i W over %i s sets isKept to %s', (watts, durationSeconds, expectedIsKept) => {
    driver.sendWatts(watts, durationSeconds);

    expect(driver.getWorkout().isKept).toBe(expectedIsKept);
  });
});
