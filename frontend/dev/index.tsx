import { registerRootComponent } from 'expo';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { initializeApp } from '../src/store/app/thunks';
import { createAppStore } from '../src/store/createAppStore';
import { createDevServices } from './createDevServices';
import { DemoNotice } from './DemoNotice';
import { createSceneRoot } from './scenes/createSceneRoot';

function createDevRoot(): ComponentType {
  const services = createDevServices();
  const store = createAppStore(services);
  void store.dispatch(initializeApp());
  return function DevRoot() {
    return (
      <SafeAreaProvider>
        <DemoNotice />
        <App services={services} store={store} />
      </SafeAreaProvider>
    );
  };
}

// `npm run screenshots` opens /?scene and scripts the fakes itself.
const isScene = Platform.OS === 'web' && window.location.search === '?scene';

registerRootComponent(isScene ? createSceneRoot() : createDevRoot());
