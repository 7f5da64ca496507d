import { screen } from '@testing-library/react-native';
import { buildWorkout } from '../builders';
import { decodeFit } from '../decode-fit';
import { pressButton, renderReview } from '../render-app';

describe('11. FIT export round trip', () => {
  it('gives one session with a power and heart-rate record for each sample', async () => {
    const ride = await buildWorkout();
    const app = await renderReview(ride);

    await pressButton('Export FIT');

    const { sessionMesgs, recordMesgs } = decodeFit(app.services.fileSharing.sharedFiles[0].bytes);
    expect(sessionMesgs).toHaveLength(1);
    expect(recordMesgs).toMatchObject(
      ride.track.samples.map(({ watts, hr }) => ({ power: watts, heartRate: hr })),
    );
  });
});

describe('12. No heart-rate data', () => {
  it('shows the power chart and no heart-rate chart', async () => {
    await renderReview(await buildWorkout({ hasHeartRate: false }));

    expect(screen.getByLabelText(/^Power chart/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Heart-rate chart/)).toBeNull();
  });

  it('writes no heart-rate samples to Health', async () => {
    const app = await renderReview(await buildWorkout({ hasHeartRate: false }));

    await pressButton('Save to Health');

    expect(app.services.healthStore.savedPayloads).toMatchObject([{ heartRateSamples: [] }]);
  });
});
