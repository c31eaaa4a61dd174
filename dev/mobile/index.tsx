import '@expo/metro-runtime';
import './src/preview.css';
import './src/preventClippedScroll';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/shell/AppRoot';

import { devAdapters } from './src/adapters';
import { prefetchOnnxAssets } from './src/adapters/onnxRuntime';
import { DevPanel } from './src/panel/DevPanel';

function DevApp() {
  return (
    <>
      <AppRoot adapters={devAdapters} />
      <DevPanel />
    </>
  );
}

registerRootComponent(DevApp);
prefetchOnnxAssets();
