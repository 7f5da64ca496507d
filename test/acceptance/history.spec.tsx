import { screen } from '@testing-library/react-native';
import { buildHistory } from '../builders';
import { pressButton, renderApp, renderLive } from '../render-app';

describe('8. History limit', () => {
  it('replaces the oldest of ten workouts with an 11th', async () => {
    const app = await renderLive({ workouts: await buildHistory(10) });

    await app.sendWatts(200, 120);
    await pressButton('Finish');
    await pressButton('Back');
    await pressButton('History');

    expect(screen.getAllByRole('button', { name: 'Bike' })).toHaveLength(10);
    expect(screen.getByText(/· 2:00$/)).toBeOnTheScreen();
    expect(screen.queryByText(/· 1:01$/)).toBeNull();
  });
});

describe('9. Clear older', () => {
  it('keeps only the newest workout', async () => {
    await renderApp({ workouts: await buildHistory(5) });
    await pressButton('History');

    await pressButton('Clear older');
    await pressButton('Clear');

    expect(screen.getByRole('button', { name: 'Bike' })).toHaveTextContent(/· 1:05/);
  });
});
