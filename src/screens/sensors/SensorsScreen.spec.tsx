import { screen } from '@testing-library/react-native';
import { buildDevice } from '../../../test/packets';
import {
  pressButton,
  pressControl,
  renderApp,
  runAction,
  triggerRowAction,
} from '../../../test/render-app';

async function renderSensors(options) {
  const app = await renderApp(options);
  await pressButton('Bike erg');
  return app;
}

it('lists a nearby sensor with its signal strength', async () => {
  await renderSensors();

  expect(screen.getByRole('button', { name: 'Chest strap' })).toHaveTextContent(/Fair/);
});

it('shows an erg as connecting until it sends watts', async () => {
  await renderSensors();

  await pressButton(/430000002/);

  expect(screen.getByText('Connecting…')).toBeOnTheScreen();
});

it('pairs an erg with one tap', async () => {
  const app = await renderSensors();

  await pressButton(/430000002/);
  await app.sendWatts(100, 1);

  expect(screen.getByRole('button', { name: /430000002/ })).toHaveTextContent(/RowConnected$/);
});

it('refuses a cadence sensor as an erg and gives the reason', async () => {
  await renderSensors({ devices: [buildDevice(['2a5b'])] });

  await pressButton('Test erg');

  expect(screen.getByText(/doesn’t report watts/)).toBeOnTheScreen();
});

it('ends the search after 15 s', async () => {
  const app = await renderSensors({ devices: [] });

  await app.advanceSeconds(15);

  expect(screen.getByText('No new sensors found.')).toBeOnTheScreen();
});

it('searches again on request', async () => {
  const app = await renderSensors({ devices: [] });
  await app.advanceSeconds(15);

  await pressButton('Search again');

  expect(screen.getByText('Searching…')).toBeOnTheScreen();
});

it.each([
  ['off', /Bluetooth is off/],
  ['denied', /isn’t allowed to use Bluetooth/],
])('explains the Bluetooth state %s', async (state, expectedMessage) => {
  const app = await renderSensors();

  await runAction(() => app.services.bleTransport.setState(state));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('searches by itself after the user turns Bluetooth on in system settings', async () => {
  const app = await renderSensors();
  await runAction(() => app.services.bleTransport.setState('off'));

  await pressButton('Open settings');

  expect(screen.getByText('Chest strap')).toBeOnTheScreen();
});

it('forgets a sensor from its dialog', async () => {
  await renderSensors({ pairedIds: ['bike'] });

  await pressButton(/430000001/);
  await pressButton('Forget');

  expect(screen.queryByText('Paired')).toBeNull();
});

it('forgets a sensor through the screen-reader action', async () => {
  await renderSensors({ pairedIds: ['bike'] });

  await triggerRowAction(/430000001/);

  expect(screen.queryByText('Paired')).toBeNull();
});

it('lets the user correct the machine of an erg', async () => {
  await renderSensors({ pairedIds: ['bike'] });

  await pressButton(/430000001/);
  await pressControl('radio', 'Ski');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: /430000001/ })).toHaveTextContent(/SkiConnected$/);
});
