import { estimateThreshold, MIN_AVERAGE_WATTS } from '~/lib/zones/threshold';
import type { TestFailure, TestResult, TestType } from '~/types/workout';
import { addToAggregate, calculateAverage, EMPTY_AGGREGATE, type Aggregate } from './aggregate';

export const TEST_DURATION_SECONDS: Record<TestType, number> = { test20: 1200, test8: 480 };
export const MAX_DROPPED_SECONDS = 10;

export interface ThresholdTest {
  type: TestType;
  /** `ready` waits for the first positive watts, which start the countdown. */
  phase: 'warmUp' | 'ready' | 'running' | 'ended';
  elapsedSeconds: number;
  droppedSeconds: number;
  /** Consecutive samples that repeated an earlier reading. They are dropped data if a gap follows. */
  heldSeconds: number;
  watts: Aggregate;
  /** Set in the `ended` phase. */
  result: TestResult | null;
}

export function createThresholdTest(type: TestType, phase: 'warmUp' | 'ready'): ThresholdTest {
  return {
    type,
    phase,
    elapsedSeconds: 0,
    droppedSeconds: 0,
    heldSeconds: 0,
    watts: EMPTY_AGGREGATE,
    result: null,
  };
}

export function createUnmeasuredResult(failure: TestFailure): TestResult {
  return {
    elapsedSeconds: 0,
    droppedSeconds: 0,
    avgWatts: null,
    thresholdWatts: null,
    failures: [failure],
  };
}

/** Whether this attempt can no longer give a threshold. */
export function hasTestFailed({ result, droppedSeconds }: ThresholdTest): boolean {
  return result ? result.thresholdWatts === null : droppedSeconds > MAX_DROPPED_SECONDS;
}

function endTestWindow(test: ThresholdTest, earlyEnd?: 'paused' | 'incomplete'): ThresholdTest {
  const { type, elapsedSeconds, droppedSeconds } = test;
  const avgWatts = calculateAverage(test.watts) ?? 0;
  const failures: TestFailure[] = earlyEnd ? [earlyEnd] : [];
  if (droppedSeconds > MAX_DROPPED_SECONDS) failures.push('droppedData');
  if (avgWatts < MIN_AVERAGE_WATTS) failures.push('lowPower');

  const thresholdWatts = failures.length === 0 ? estimateThreshold(avgWatts, type) : null;
  return {
    ...test,
    phase: 'ended',
    result: { elapsedSeconds, droppedSeconds, avgWatts, thresholdWatts, failures },
  };
}

/**
 * Adds one unpaused second. `watts` is null for a gap; `isHeld` is true when the erg sent no new
 * reading in this second.
 */
export function advanceTest(
  test: ThresholdTest,
  watts: number | null,
  isHeld: boolean,
): ThresholdTest {
  const isStarting = test.phase === 'ready' && watts !== null && watts > 0;
  if (test.phase !== 'running' && !isStarting) return test;

  const isGap = watts === null;
  const nextTest: ThresholdTest = {
    ...test,
    phase: 'running',
    elapsedSeconds: test.elapsedSeconds + 1,
    droppedSeconds: test.droppedSeconds + (isGap ? test.heldSeconds + 1 : 0),
    heldSeconds: isHeld && !isGap ? test.heldSeconds + 1 : 0,
    watts: addToAggregate(test.watts, watts),
  };
  return nextTest.elapsedSeconds === TEST_DURATION_SECONDS[test.type]
    ? endTestWindow(nextTest)
    : nextTest;
}

/** An attempt can follow the warm-up or a failed attempt. */
export function canBeginTest(test: ThresholdTest): boolean {
  return test.phase === 'warmUp' || hasTestFailed(test);
}

export function pauseTest(test: ThresholdTest): ThresholdTest {
  return test.phase === 'running' ? endTestWindow(test, 'paused') : test;
}

export function finishTest(test: ThresholdTest): ThresholdTest {
  if (test.phase === 'ended') return test;
  if (test.phase === 'running') return endTestWindow(test, 'incomplete');
  return { ...test, phase: 'ended', result: createUnmeasuredResult('notStarted') };
}
