import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/device/native';
import { deleteTemporaryPhotos } from '@/device/native/photoFiles';
import { AppRoot } from '@/shell/AppRoot';

function App() {
  return <AppRoot adapters={nativeAdapters} />;
}

nativeAdapters.sharing.deleteSharedFiles();
deleteTemporaryPhotos();
registerRootComponent(App);
