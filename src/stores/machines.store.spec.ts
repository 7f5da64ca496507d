import { launchTestApp } from '../../test/test-app';

it('keeps the latest 20 thresholds', async () => {
  const app = await launchTestApp();

  for (let watts = 201; watts <= 221; watts += 1)
    app.stores.machines.getState().saveThreshold('row', watts, 'manual20');

  expect(app.getMachineSettings('row').history.map(({ thresholdWatts }) => thresholdWatts)).toEqual(
    Array.from({ length: 20 }, (_, index) => 221 - index),
  );
});

it('restores a threshold with its source and date', async () => {
  const app = await launchTestApp();
  const { saveThreshold, restorePreviousThreshold } = app.stores.machines.getState();
  saveThreshold('row', 190, 'test8');
  const { updatedAt } = app.getMachineSettings('row');
  await app.services.clock.advanceTime(86_400_000);
  saveThreshold('row', 210, 'manual20');

  restorePreviousThreshold('row');

  expect(app.getMachineSettings('row')).toMatchObject({
    thresholdWatts: 190,
    source: 'test8',
    provisional: true,
    updatedAt,
  });
});
