import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildDevice, encodeBikeData } from '../../../test/packets';
import { pressButton, renderLive, runAction } from '../../../test/render-app';

describe('dashboard', () => {
  it('shows the zone with its name and range', async () => {
    const app = await renderLive();

    await app.sendWatts(209, 3);

    expect(screen.getByText('Zone 3')).toBeOnTheScreen();
    expect(screen.getByText('181–216 W')).toBeOnTheScreen();
  });

  it('shows a dash for the zone without a threshold', async () => {
    const app = await renderLive({ thresholdWatts: undefined });

    await app.sendWatts(209, 3);

    expect(screen.getByText('Zone —')).toBeOnTheScreen();
  });

  it('shows bike speed in the selected unit', async () => {
    const app = await renderLive({ settings: { speedUnit: 'mi' } });

    await app.sendWatts(350, 3);

    expect(screen.getByLabelText('mph: 22.4')).toBeOnTheScreen();
  });

  it('shows the screen-lock hint only until it is dismissed', async () => {
    const app = await renderLive();
    await app.sendWatts(200, 1);

    await pressButton('Got it');

    expect(screen.queryByText(/when the phone locks/)).toBeNull();
  });

  it('announces a banner to the screen reader', async () => {
    const app = await renderLive({ pairedIds: ['bike', 'strap'] });
    await app.sendWatts(200, 1);

    await app.setReachable('strap', false);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Reconnecting to your heart-rate sensor…',
    );
  });

  it('is replaced by Review, with the reason, when the workout finishes by itself', async () => {
    const app = await renderLive();
    await app.sendWatts(200, 60);

    await app.setForeground(false);
    await app.advanceSeconds(3 * 3600);
    await app.setForeground(true);

    expect(screen.getByText(/was left running/)).toBeOnTheScreen();
    expect(screen.getByText('Time in zone')).toBeOnTheScreen();
  });

  it('offers Reconnect after the retry period', async () => {
    const app = await renderLive();
    await app.sendWatts(200, 10);

    await app.setReachable('bike', false);
    await app.advanceSeconds(120);

    expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });
});

describe('without an erg', () => {
  it('records on the machine of the erg that the user then pairs', async () => {
    const app = await renderLive({ pairedIds: [] });

    await pressButton('Sensors');
    await pressButton(/430000002/);
    await app.sendWatts(200, 4);
    await pressButton('Back');

    expect(screen.getByLabelText('Stroke rate: 26 spm')).toBeOnTheScreen();
  });

  it('returns Home on Finish', async () => {
    await renderLive({ pairedIds: [] });

    await pressButton('Finish');

    expect(screen.getByRole('button', { name: 'Start ride' })).toBeOnTheScreen();
  });
});

describe('target zone', () => {
  it.each([
    [209, '8 W under'],
    [217, 'On target'],
    [262, '12 W over'],
  ])('describes %i W in zone 4 as "%s"', async (watts, expectedText) => {
    const app = await renderLive();

    await pressButton('Target zone 4');
    await app.sendWatts(watts, 3);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the time and average since the tap', async () => {
    const app = await renderLive();
    await app.sendWatts(100, 30);

    await pressButton('Target zone 4');
    await app.sendWatts(224, 12);

    expect(screen.getByText('0:12 · 224 W')).toBeOnTheScreen();
  });

  it('returns to the hint on a second tap', async () => {
    await renderLive();
    await pressButton('Target zone 4');

    await pressButton('Target zone 4');

    expect(screen.getByText('Tap a zone to make it your target.')).toBeOnTheScreen();
  });
});

describe('music bar', () => {
  it('skips to the next track', async () => {
    await renderLive({ settings: { musicEnabled: true } });

    await pressButton('Next track');

    expect(screen.getByText('Second Wind')).toBeOnTheScreen();
  });

  it('collapses to a button', async () => {
    await renderLive({ settings: { musicEnabled: true } });

    await pressButton('Hide music controls');

    expect(screen.queryByText('Night Drive')).toBeNull();
    expect(screen.getByRole('button', { name: 'Show music controls' })).toBeOnTheScreen();
  });

  it('disappears when access is revoked', async () => {
    const app = await renderLive({ settings: { musicEnabled: true } });

    await app.setForeground(false);
    app.services.musicControl.setAccess(false);
    await app.setForeground(true);

    expect(screen.queryByText('Night Drive')).toBeNull();
  });
});

describe('renders in 10 recorded seconds', () => {
  async function renderFtmsRide() {
    const app = await renderLive({ devices: [buildDevice(['2ad2'])], pairedIds: ['erg'] });
    await countCommits(app, 1);
    return app;
  }

  /** Each packet has its own act() scope, so React cannot batch renders across packets. */
  async function countCommits({ services, getCommitCount }, packetsPerSecond) {
    const initialCount = getCommitCount();
    for (let index = 0; index < 10 * packetsPerSecond; index += 1) {
      await runAction(() =>
        services.bleTransport.sendPacket('erg', encodeBikeData({ watts: 190 + (index % 7) })),
      );
      await runAction(() => services.clock.advanceTime(1000 / packetsPerSecond));
    }
    return getCommitCount() - initialCount;
  }

  it.each([1, 4, 20])('number 10 at %i packets a second', async (packetsPerSecond) => {
    const app = await renderFtmsRide();

    expect(await countCommits(app, packetsPerSecond)).toBe(10);
  });

  it('number 0 in the background', async () => {
    const app = await renderFtmsRide();

    await app.setForeground(false);

    expect(await countCommits(app, 1)).toBe(0);
  });

  it('number 0 for a dropout in the background', async () => {
    const app = await renderFtmsRide();
    await app.setForeground(false);
    const initialCount = app.getCommitCount();

    await app.setReachable('erg', false);
    await app.advanceSeconds(10);

    expect(app.getCommitCount()).toBe(initialCount);
  });

  it('number 0 while Sensors covers Live', async () => {
    const app = await renderLive({ devices: [buildDevice(['2ad2'])], pairedIds: ['erg'] });
    await pressButton('Sensors');
    // The scan ends within these 20 s.
    await countCommits(app, 1);
    await countCommits(app, 1);

    expect(await countCommits(app, 1)).toBe(0);
  });
});
