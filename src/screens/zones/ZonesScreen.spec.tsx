import { fireEvent, screen } from '@testing-library/react-native';
import { enterAverageWatts, pressButton, renderApp } from '../../../test/render-app';

const DAY_SECONDS = 86_400;

async function renderZones(options) {
  const app = await renderApp(options);
  await pressButton(/ threshold$/);
  return app;
}

it('rejects watts outside the range and saves nothing', async () => {
  const app = await renderZones();

  await enterAverageWatts('2001');

  expect(screen.getByText('Enter a whole number from 30 to 2000.')).toBeOnTheScreen();
  expect(app.getMachineSettings('bike').thresholdWatts).toBeNull();
});

it('previews the threshold while the user types', async () => {
  await renderZones();
  await pressButton(/Enter an earlier result/);

  fireEvent.changeText(screen.getByLabelText('Average watts'), '300 W');

  expect(screen.getByText('285')).toBeOnTheScreen();
});

it('shows an error and keeps the new threshold when the write fails', async () => {
  const app = await renderZones();
  app.services.storage.failWhen((operation) => operation === 'write');

  await enterAverageWatts('250');

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByText('238')).toBeOnTheScreen();
});

it('removes the error after a successful Retry', async () => {
  const app = await renderZones();
  app.services.storage.failWhen((operation) => operation === 'write');
  await enterAverageWatts('250');

  app.services.storage.failWhen(() => false);
  await pressButton('Retry');

  expect(screen.queryByText(/^Couldn’t save/)).toBeNull();
});

it.each(['row', 'ski'])('notes that %s zones are unvalidated', async (machine) => {
  await renderZones({ machine });

  expect(screen.getByText(/has not been validated/)).toBeOnTheScreen();
});

it('shows pace per 500 m for row zones', async () => {
  await renderZones({ machine: 'row', thresholdWatts: 190 });

  expect(screen.getByText('2:06–2:01')).toBeOnTheScreen();
});

it('lists the change from the previous threshold', async () => {
  await renderZones({ thresholdWatts: 230 });

  await enterAverageWatts('250');

  expect(screen.getByText('+8 W')).toBeOnTheScreen();
});

it('restores the previous threshold', async () => {
  const app = await renderZones({ thresholdWatts: 230 });
  await enterAverageWatts('250');

  await pressButton('Restore 230 W');

  expect(app.getMachineSettings('bike').thresholdWatts).toBe(230);
});

it.each([
  [41, 0],
  [42, 1],
])('after %i days shows %i suggestions to test again', async (ageDays, expectedCount) => {
  const app = await renderZones({ thresholdWatts: 238 });

  await app.setForeground(false);
  await app.advanceSeconds(ageDays * DAY_SECONDS);
  await app.setForeground(true);

  expect(screen.queryAllByText(/six weeks old/)).toHaveLength(expectedCount);
});
