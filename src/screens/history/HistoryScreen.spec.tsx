import { screen } from '@testing-library/react-native';
import { buildHistory, buildSamples, buildWorkoutFromSamples } from '../../../test/builders';
import { pressButton, renderApp, triggerRowAction } from '../../../test/render-app';

async function renderHistory(options) {
  const app = await renderApp(options);
  await pressButton('History');
  return app;
}

it('marks the workout that the next one replaces when it is full', async () => {
  await renderHistory({ workouts: await buildHistory(10) });

  expect(screen.getByRole('button', { name: /next workout replaces/ })).toHaveTextContent(/· 1:01/);
});

it('tags a test', async () => {
  await renderHistory({
    workouts: [await buildWorkoutFromSamples(buildSamples([90, 200]), [], { isTest: 'test20' })],
  });

  expect(screen.getByText('20-minute test')).toBeOnTheScreen();
});

it('deletes one workout through the screen-reader action', async () => {
  const app = await renderHistory({ workouts: await buildHistory(3) });

  await triggerRowAction(/· 1:02/);
  await pressButton('Delete');

  expect(app.getWorkoutIds()).toEqual(['stored-2', 'stored-0']);
});

it('keeps every workout when Clear older is cancelled', async () => {
  await renderHistory({ workouts: await buildHistory(3) });

  await pressButton('Clear older');
  await pressButton('Cancel');

  expect(screen.getByText('3 of 10 saved')).toBeOnTheScreen();
});

it('reports a corrupt workout beside the readable ones', async () => {
  await renderHistory({
    storedEntries: { 'workout/corrupt': '{' },
    workouts: await buildHistory(2),
  });

  expect(screen.getByText(/^1 workout can’t be opened/)).toBeOnTheScreen();
  expect(screen.getByText('2 of 10 saved')).toBeOnTheScreen();
});
