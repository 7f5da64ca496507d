import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '~/App';
import { StoresContext } from '~/stores/store-hooks';
import { flushPromises } from './fakes/fake-clock';
import { launchTestApp, type TestApp, type TestAppOptions } from './test-app';

/** Runs `action` and renders whatever it changes. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Triggers the swipe action of a row as a screen reader does. */
export function triggerRowAction(name: RegExp) {
  return runAction(() => fireEvent(screen.getByRole('button', { name }), 'accessibilityAction'));
}

export async function renderTestApp(app: TestApp) {
  let commitCount = 0;
  render(
    <StoresContext value={app.stores}>
      <Profiler id="app" onRender={() => (commitCount += 1)}>
        <App />
      </Profiler>
    </StoresContext>,
  );
  await runAction(flushPromises);

  return {
    ...app,
    getCommitCount: () => commitCount,
    sendWatts: (watts: number, durationSeconds: number) =>
      runAction(() => app.sendWatts(watts, durationSeconds)),
    setReachable: (deviceId: string, isReachable: boolean) =>
      runAction(() => app.setReachable(deviceId, isReachable)),
    setForeground: (isForeground: boolean) => runAction(() => app.setForeground(isForeground)),
    advanceSeconds: (durationSeconds: number) =>
      runAction(() => app.services.clock.advanceTime(durationSeconds * 1000)),
  };
}

/** Renders the whole app on Home. */
export async function renderApp(options?: TestAppOptions) {
  return renderTestApp(await launchTestApp(options));
}

/** Renders Live with a paired bike and a threshold of 238 W. */
export async function renderLive(options?: TestAppOptions) {
  const app = await renderApp({ pairedIds: ['bike'], thresholdWatts: 238, ...options });
  await pressButton(/^Start (ride|row|ski)$/);
  return app;
}

export async function renderReview(
  workout: NonNullable<TestAppOptions['workouts']>[number],
  options?: TestAppOptions,
) {
  const app = await renderApp({ workouts: [workout], ...options });
  await pressButton(/Last workout/);
  return app;
}

/** Starts on Zones. */
export async function enterAverageWatts(text: string) {
  await pressButton(/Enter an earlier result/);
  fireEvent.changeText(screen.getByLabelText('Average watts'), text);
  await pressButton('Save zones');
}
