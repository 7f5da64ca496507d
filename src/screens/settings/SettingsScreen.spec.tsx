import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl, renderApp } from '../../../test/render-app';

async function renderSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

async function typeUploadLink(link) {
  await pressControl('switch', 'Upload');
  await pressButton('Upload link');
  fireEvent.changeText(screen.getByLabelText('Link'), link);
}

it('shows a note when music access is denied', async () => {
  const app = await renderSettings();
  app.services.musicControl.setAccess(false);

  await pressControl('switch', 'Music controls');

  expect(screen.getByText(/Music access is off/)).toBeOnTheScreen();
});

it('leaves Save to Health off and gives the reason when access is denied', async () => {
  const app = await renderSettings();
  app.services.healthStore.setAccess('denied');

  await pressControl('switch', 'Save to Health');

  expect(screen.getByRole('switch', { name: 'Save to Health' })).not.toBeChecked();
  expect(screen.getByText(/^Health access off/)).toBeOnTheScreen();
});

it('says so when the health store is missing', async () => {
  const app = await renderSettings();
  app.services.healthStore.setAccess('unavailable');

  await pressControl('switch', 'Save to Health');

  expect(screen.getByText(/Health Connect is missing|Health isn’t available/)).toBeOnTheScreen();
});

it('shows the host of a saved upload link', async () => {
  await renderSettings();
  await typeUploadLink('example.com/upload?key=secret');

  await pressButton('Save link');

  expect(screen.getByText('example.com')).toBeOnTheScreen();
});

it('rejects an unencrypted upload link', async () => {
  await renderSettings();
  await typeUploadLink('http://example.com');

  await pressButton('Save link');

  expect(screen.getByText(/must start with https/)).toBeOnTheScreen();
});

it('keeps the typed link when secure storage fails', async () => {
  const app = await renderSettings();
  app.services.secretStorage.failWhen(() => true);
  await typeUploadLink('example.com');

  await pressButton('Save link');

  expect(screen.getByText(/Couldn’t save to this phone’s secure storage/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Link')).toHaveDisplayValue('example.com');
});

it('asks before it discards a typed link', async () => {
  await renderSettings();
  await typeUploadLink('example.com');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
