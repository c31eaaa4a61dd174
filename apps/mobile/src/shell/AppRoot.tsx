import '../../global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AdaptersContext, type Adapters } from '@/device/adapters';

const routes = require.context('../../app', true, /\.tsx$/);

void preventAutoHideAsync();

/** The whole app. An entry point supplies the device through `adapters`. */
export function AppRoot({ adapters }: { readonly adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routes} />
    </AdaptersContext>
  );
}
