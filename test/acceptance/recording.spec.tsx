import { screen } from '@testing-library/react-native';
import { pressButton, renderLive } from '../render-app';

describe('5. Live metrics on the rower', () => {
  it('shows stroke rate and pace in place of cadence and speed', async () => {
    const app = await renderLive({ pairedIds: ['row'], machine: 'row' });

    await app.sendWatts(203, 3);

    expect(screen.getByLabelText('Stroke rate: 26 spm')).toBeOnTheScreen();
    expect(screen.getByLabelText('500 m pace: 2:00')).toBeOnTheScreen();
    expect(screen.queryByText(/Cadence|km\/h/)).toBeNull();
  });
});

describe('6. Auto-pause', () => {
  it.each([
    [179, 'Recording'],
    [180, 'Paused'],
  ])('after %i s without power or cadence shows %s', async (idleSeconds, expectedStatus) => {
    const app = await renderLive();
    await app.sendWatts(200, 5);

    await app.sendWatts(0, idleSeconds);

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });
});

describe('7. Erg reconnect', () => {
  async function dropErgFor20Seconds() {
    const app = await renderLive();
    await app.sendWatts(200, 10);
    await app.setReachable('bike', false);
    await app.sendWatts(200, 20);
    return app;
  }

  it('shows a banner while the link is down', async () => {
    await dropErgFor20Seconds();

    expect(screen.getByText('Reconnecting to your erg…')).toBeOnTheScreen();
  });

  it('records again when the erg returns', async () => {
    const app = await dropErgFor20Seconds();

    await app.setReachable('bike', true);
    await app.sendWatts(230, 5);

    expect(screen.queryByText('Reconnecting to your erg…')).toBeNull();
    expect(screen.getByLabelText('230 watts')).toBeOnTheScreen();
    expect(app.getRecording().totals.watts.count).toBe(15);
  });
});

describe('10. Finish', () => {
  async function finishRideWithMusic() {
    const app = await renderLive({
      pairedIds: ['bike', 'strap'],
      settings: { musicEnabled: true },
    });
    await app.sendWatts(200, 60);
    await pressButton('Finish');
    return app;
  }

  it('opens Review', async () => {
    await finishRideWithMusic();

    expect(screen.getByRole('heading', { name: 'Bike · Thu 7 Jan, 18:05' })).toBeOnTheScreen();
  });

  it('pauses the music', async () => {
    const app = await finishRideWithMusic();

    expect(await app.services.musicControl.getPlayback()).toMatchObject({ isPlaying: false });
  });

  it('disconnects both sensors', async () => {
    const app = await finishRideWithMusic();

    await pressButton('Back');

    expect(screen.getAllByText('Disconnected')).toHaveLength(2);
    expect(app.services.bleTransport.listLinkedDeviceIds()).toEqual([]);
  });
});
