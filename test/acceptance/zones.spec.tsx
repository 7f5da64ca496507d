import { screen } from '@testing-library/react-native';
import { enterAverageWatts, pressButton, pressControl, renderApp } from '../render-app';

describe('1. No threshold on a fresh install', () => {
  it('prompts for zones on Home', async () => {
    await renderApp();

    expect(screen.getByText('Set your zones')).toBeOnTheScreen();
  });

  it('has an empty History', async () => {
    await renderApp();

    await pressButton('History');

    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  it('pre-fills no watts', async () => {
    await renderApp();

    await pressButton(/Set your zones/);
    await pressButton(/Enter an earlier result/);

    expect(screen.getByLabelText('Average watts')).toHaveDisplayValue('');
  });
});

describe('2. Manual entry', () => {
  it('turns 250 W into a threshold of 238 W with zone 4 at 217–250 W', async () => {
    await renderApp();
    await pressButton(/Set your zones/);

    await enterAverageWatts('250');

    expect(screen.getByText('238')).toBeOnTheScreen();
    expect(screen.getByText('217–250 W')).toBeOnTheScreen();
  });
});

describe('3. Machines stay independent', () => {
  it('keeps the bike threshold when the row threshold is set', async () => {
    await renderApp({ thresholdWatts: 238 });
    await pressButton(/Bike threshold/);

    await pressControl('radio', 'Row');
    await enterAverageWatts('200');

    expect(screen.getByText('190')).toBeOnTheScreen();
    await pressControl('radio', 'Bike');
    expect(screen.getByText('238')).toBeOnTheScreen();
  });
});

describe('4. 8-minute test', () => {
  it('turns an average of 300 W into a provisional ski threshold of 270 W', async () => {
    const app = await renderApp({ pairedIds: ['ski'], machine: 'ski' });
    await pressButton(/Set your zones/);
    await pressButton(/8-minute test/);

    await pressButton('Start now');
    await app.sendWatts(300, 480);
    await pressButton('Finish');
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /Ski threshold/ })).toHaveTextContent(
      /Provisional270W/,
    );
  });
});
