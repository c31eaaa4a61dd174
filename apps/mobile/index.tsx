import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { nativeAdapters } from '@/device/native';
import { deleteTemporaryPhotos } from '@/device/native/photoFiles';
import { deleteSharedFiles } from '@/device/native/sharing';
import { AppRoot } from '@/shell/AppRoot';

function App() {
  return <AppRoot adapters={nativeAdapters} />;
}

deleteSharedFiles();
deleteTemporaryPhotos();
registerRootComponent(App);
