import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { buildSamples, buildWorkout, buildWorkoutFromSamples } from '../../../test/builders';
import { pressButton, renderLive, renderReview, runAction } from '../../../test/render-app';

const DESTINATION = {
  url: 'https://example.com/',
  accessKey: '',
  authScheme: 'bearer',
  authName: '',
};

describe('figures', () => {
  it('describes the heart-rate chart to a screen reader', async () => {
    await renderReview(await buildWorkoutFromSamples(buildSamples([90, 200])));

    expect(screen.getByLabelText(/^Heart-rate chart: average 140, maximum 140/)).toBeOnTheScreen();
  });

  it('hides time in zone without a threshold', async () => {
    await renderReview(await buildWorkout({ thresholdWatts: null }));

    expect(screen.queryByText('Time in zone')).toBeNull();
  });

  it('states the seconds without signal', async () => {
    await renderReview(
      await buildWorkoutFromSamples(buildSamples([60, 200], [20, null], [10, 200])),
    );

    expect(screen.getByText(/includes 20 s without a signal/)).toBeOnTheScreen();
  });

  it.each([
    ['one sample', [[1, 200]], 238],
    ['no power', [[90, 0]], 238],
    [
      'a gap and no threshold',
      [
        [1, 200],
        [100, null],
        [1, 200],
      ],
      null,
    ],
  ])('renders no NaN for a workout with %s', async (_name, blocks, thresholdAtStart) => {
    await renderReview(
      await buildWorkoutFromSamples(buildSamples(...blocks), [], { thresholdAtStart }),
    );

    const isInvalid = (value) =>
      typeof value !== 'object' &&
      typeof value !== 'function' &&
      /NaN|Infinity/.test(String(value));
    expect(screen.root.findAll((node) => Object.values(node.props).some(isInvalid))).toHaveLength(
      0,
    );
  });

  it('shows the share of a lap on target', async () => {
    const samples = buildSamples([75, 230], [25, 100]);

    await renderReview(
      await buildWorkoutFromSamples(samples, [{ type: 'lap', t: 0, targetZone: 4 }]),
    );

    expect(screen.getByText('75% on target')).toBeOnTheScreen();
  });

  it('gives every reason that a test saved no threshold', async () => {
    const testResult = {
      elapsedSeconds: 90,
      droppedSeconds: 0,
      avgWatts: 20,
      thresholdWatts: null,
      failures: ['incomplete', 'lowPower'],
    };

    await renderReview(
      await buildWorkoutFromSamples(buildSamples([90, 20]), [], { isTest: 'test8', testResult }),
    );

    expect(screen.getByText('The test stopped at 1:30 of 8:00.')).toBeOnTheScreen();
    expect(
      screen.getByText('The average was 20 W; it needs to be at least 30 W.'),
    ).toBeOnTheScreen();
  });
});

describe('a best 20 minutes above the threshold', () => {
  async function renderStrongRide() {
    return renderReview(await buildWorkoutFromSamples(buildSamples([1200, 260])), {
      thresholdWatts: 238,
    });
  }

  it('is offered and not applied', async () => {
    const app = await renderStrongRide();

    expect(screen.getByText(/suggest a 247 W threshold/)).toBeOnTheScreen();
    expect(app.getMachineSettings('bike').thresholdWatts).toBe(238);
  });

  it('is saved as a manual entry on request', async () => {
    const app = await renderStrongRide();

    await pressButton('Use it');

    expect(app.getMachineSettings('bike')).toMatchObject({
      thresholdWatts: 247,
      source: 'manual20',
    });
  });
});

describe('a short workout', () => {
  async function finishShortRide() {
    const app = await renderLive();
    await app.sendWatts(200, 59);
    await pressButton('Finish');
    return app;
  }

  it('is deleted by Discard', async () => {
    const app = await finishShortRide();

    await pressButton('Discard');

    expect(app.getWorkouts()).toEqual([]);
  });

  it('is kept by Keep', async () => {
    const app = await finishShortRide();

    await pressButton('Keep');

    expect(app.getWorkouts()).toMatchObject([{ isKept: true }]);
  });

  it('is kept when the back button dismisses the dialog', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await finishShortRide();

    await runAction(addEventListener.mock.lastCall[1]);

    expect(app.getWorkouts()).toMatchObject([{ isKept: true }]);
  });
});

describe('actions', () => {
  it('deletes the workout after a confirmation', async () => {
    const app = await renderReview(await buildWorkout());

    await pressButton('Delete workout');
    await pressButton('Delete');

    expect(app.getWorkouts()).toEqual([]);
  });

  it('shares the picture once its card has been laid out', async () => {
    const app = await renderReview(await buildWorkoutFromSamples(buildSamples([90, 200])));

    await pressButton('Share picture');
    fireEvent(screen.getByText('5 January 2027', { includeHiddenElements: true }), 'layout');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Share picture' })).toBeEnabled(),
    );
    expect(app.services.fileSharing.sharedFiles).toMatchObject([
      { name: 'workout-20270105-1805.png' },
    ]);
  });

  it('reports a failed FIT export', async () => {
    const app = await renderReview(await buildWorkout());
    app.services.storage.failWhen((operation) => operation === 'read');

    await pressButton('Export FIT');

    expect(screen.getByText(/FIT file couldn’t be exported/)).toBeOnTheScreen();
  });

  it('shows "Health access off" after a refusal', async () => {
    const app = await renderReview(await buildWorkout());
    app.services.healthStore.setAccess('denied');

    await pressButton('Save to Health');

    expect(screen.getByRole('button', { name: 'Health access off' })).toBeOnTheScreen();
  });

  it('hides Upload while the beta is off', async () => {
    await renderReview(await buildWorkout());

    expect(screen.queryByText(/upload/i)).toBeNull();
  });

  it.each([
    ['done', /^Uploaded$/],
    ['hang', /^Uploading…$/],
    ['offline', /^Upload pending.*Export FIT/],
    ['failed', /^Upload failed.*401.*Export FIT/],
  ])(
    'shows the state of an upload whose server behaviour is %s',
    async (behavior, expectedText) => {
      const app = await renderReview(await buildWorkout(), {
        settings: { uploadBetaEnabled: true },
      });
      await runAction(() => app.stores.upload.getState().saveDestination(DESTINATION));
      app.services.uploadService.setBehavior(behavior);

      await pressButton('Upload');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});
