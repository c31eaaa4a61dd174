import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/device/native';
import { deleteSharedFiles } from '@/device/native/sharing';
import { AppRoot } from '@/shell/AppRoot';

function App() {
  return <AppRoot adapters={nativeAdapters} />;
}

deleteSharedFiles();
registerRootComponent(App);
