import { AppState } from 'react-native';
import { createAppLifecycle } from './app-lifecycle';

it('treats the inactive state as foreground', () => {
  const listener = jest.fn();
  createAppLifecycle().onForegroundChange(listener);
  const [, handleChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach((state) =>
    handleChange(state),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
