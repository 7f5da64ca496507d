import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../../test/render-app';

async function renderTest(startLabel = 'Start now') {
  const app = await renderApp({ pairedIds: ['bike'], thresholdWatts: 238 });
  await pressButton(/Bike threshold/);
  await pressButton('8-minute test');
  await pressButton(startLabel);
  await app.sendWatts(300, 30);
  return app;
}

it('holds the countdown during the warm-up', async () => {
  await renderTest('Warm up first');

  expect(screen.getByText('8:00')).toBeOnTheScreen();
});

it('starts the countdown with a tap', async () => {
  const app = await renderTest('Warm up first');

  await pressButton('Start test');
  await app.sendWatts(300, 10);

  expect(screen.getByText('7:50')).toBeOnTheScreen();
});

it('compares the projected threshold with the current one', async () => {
  await renderTest();

  expect(screen.getByText('On course for a 270 W threshold (+32 W)')).toBeOnTheScreen();
});

it('shows the first dropped second', async () => {
  const app = await renderTest();

  await app.setReachable('bike', false);
  await app.advanceSeconds(1);

  expect(screen.getByText('1 s dropped')).toBeOnTheScreen();
});

it('says at the 11th dropped second that the test cannot count', async () => {
  const app = await renderTest();

  await app.setReachable('bike', false);
  await app.advanceSeconds(11);

  expect(screen.getByText(/This test can’t count/)).toBeOnTheScreen();
});

it('keeps the countdown running while Pause asks for confirmation', async () => {
  const app = await renderTest();

  await pressButton('Pause');
  await app.sendWatts(300, 5);
  await pressButton('Keep going');

  expect(screen.getByText('7:25')).toBeOnTheScreen();
});

it('ends the test on a confirmed pause', async () => {
  await renderTest();

  await pressButton('Pause');
  await pressButton('End test');

  expect(screen.getByText('The test was paused at 0:30.')).toBeOnTheScreen();
});

it('shows the result during the cool-down', async () => {
  const app = await renderTest();

  await app.sendWatts(300, 460);

  expect(screen.getByText('Was 238 W (+32 W)')).toBeOnTheScreen();
  expect(screen.getByText('Recording')).toBeOnTheScreen();
});
