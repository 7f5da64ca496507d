import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, renderLive, renderTestApp } from '../../../test/render-app';
import { relaunchTestApp, startTestRide } from '../../../test/test-app';

it('shows a dash for each zone without a threshold', async () => {
  await renderApp();

  expect(screen.getAllByText('—')).toHaveLength(7);
});

it('keeps recording and offers the way back after the user leaves Live', async () => {
  const app = await renderLive();

  await pressButton('Back');
  await app.sendWatts(200, 12);

  expect(screen.getByRole('button', { name: 'Back to workout · 0:12' })).toBeOnTheScreen();
});

it('locks the machine during a workout', async () => {
  await renderLive();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Row' })).toBeDisabled();
});

it('tells the user about a recovered workout', async () => {
  const app = await startTestRide();
  await app.sendWatts(200, 70);

  await renderTestApp(await relaunchTestApp(app));

  expect(screen.getByText(/The app closed during your workout/)).toBeOnTheScreen();
});

it('names a corrupt setting', async () => {
  await renderApp({ storedEntries: { 'thresholds/row': '{' } });

  expect(screen.getByText(/Your row zones couldn’t be read/)).toBeOnTheScreen();
});
