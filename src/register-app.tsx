import { registerRootComponent } from 'expo';
import { Fragment, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { App } from './App';
import { createStores, type Stores } from './stores/create-stores';
import { StoresContext } from './stores/store-hooks';
import type { Services } from './types/services';

/**
 * Creates the stores and registers the root component, inside `Frame`. Android can destroy and
 * recreate the root component during a workout, so the stores and recovery stay outside React.
 */
export function registerApp(
  services: Services,
  Frame: ComponentType<{ children: ReactNode }> = Fragment,
): Stores {
  const stores = createStores(services);
  void stores.storage.getState().loadStoredData();

  function Root(): ReactElement {
    return (
      <StoresContext value={stores}>
        <Frame>
          <App />
        </Frame>
      </StoresContext>
    );
  }

  registerRootComponent(Root);
  return stores;
}
