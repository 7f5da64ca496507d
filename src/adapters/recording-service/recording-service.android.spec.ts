import { requireNativeModule } from 'expo';
import { AppRegistry, PermissionsAndroid, Platform } from 'react-native';
import { flushPromises } from '../../../test/fakes/fake-clock';
import { createRecordingService } from './recording-service.android';

jest.mock('expo', () => {
  const nativeModule = { start: jest.fn(), updateNotification: jest.fn(), stop: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});

const NOTIFICATION = { title: 'Zone 3 · 209 W', text: 'Bike · 1:15' };
const nativeModule = requireNativeModule('RecordingService');
let service;

/** Starts the headless task as the native service does, and returns a spy for its end. */
function startHeadlessTask() {
  const onTaskEnd = jest.fn();
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  void getTask()().then(onTaskEnd);
  return onTaskEnd;
}

beforeEach(() => {
  Object.values(nativeModule).forEach((method) => method.mockReset().mockResolvedValue(true));
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockReset().mockResolvedValue('denied');
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  service = createRecordingService();
});

it('keeps the headless task pending although notifications are refused', async () => {
  await service.start(NOTIFICATION);

  const onTaskEnd = startHeadlessTask();
  await flushPromises();

  expect(onTaskEnd).not.toHaveBeenCalled();
});

it('ends the headless task and the service on stop', async () => {
  await service.start(NOTIFICATION);
  const onTaskEnd = startHeadlessTask();

  service.stop();
  await flushPromises();

  expect(onTaskEnd).toHaveBeenCalled();
  expect(nativeModule.stop).toHaveBeenCalled();
});

it('ends a headless task that starts after stop', async () => {
  await service.start(NOTIFICATION);
  service.stop();

  const onTaskEnd = startHeadlessTask();
  await flushPromises();

  expect(onTaskEnd).toHaveBeenCalled();
});

it('asks for the notification permission once', async () => {
  await service.start(NOTIFICATION);
  await service.start(NOTIFICATION);

  expect(PermissionsAndroid.request.mock.calls).toEqual([
    ['android.permission.POST_NOTIFICATIONS'],
  ]);
});

it('asks for nothing when the Bluetooth permission is missing', async () => {
  nativeModule.start.mockResolvedValue(false);

  await service.start(NOTIFICATION);

  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

it('resolves when the native start rejects', async () => {
  nativeModule.start.mockRejectedValue(new Error('ReactContextLost'));

  await expect(service.start(NOTIFICATION)).resolves.toBeUndefined();
});

it('does not post an unchanged notification', async () => {
  await service.start(NOTIFICATION);

  service.updateNotification({ title: 'Paused', text: 'Bike · 1:15' });
  service.updateNotification({ title: 'Paused', text: 'Bike · 1:15' });

  expect(nativeModule.updateNotification.mock.calls).toEqual([['Paused', 'Bike · 1:15']]);
});
