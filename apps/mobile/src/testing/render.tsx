import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';
import { router, Stack, type Href } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren, ReactElement } from 'react';

import { queryClient, type Language, type Profile } from '@/api';
import { AdaptersContext, type Adapters } from '@/device/adapters';
import { hideToast } from '@/feedback/toast';
import { applyLanguagePreference } from '@/i18n';
import { signIn } from '@/session';
import { useBranchStore } from '@/session/branch';
import { closeSession } from '@/session/session';
import { AppProviders } from '@/shell/AppProviders';
import { loadSecrets, usePreferences } from '@/storage';
import { encryptedDatabase } from '@/storage/encryptedStore';

import { createTestAdapters } from './adapters';
import { mockApi } from './mockApi';
import { managerProfile } from './profiles';

interface RenderOptions {
  /** The default is `managerProfile`. Null starts signed out. */
  readonly profile?: Profile | null;
  readonly adapters?: Partial<Adapters>;
  /** The default is English. */
  readonly language?: Language;
  readonly isOnline?: boolean;
}

let defaultAdapters: Adapters;

queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, retry: false, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

// Every test starts as a new installation.
beforeEach(async () => {
  defaultAdapters = createTestAdapters();
  await loadSecrets(defaultAdapters.secureStorage);
  await closeSession();
  encryptedDatabase.clearAll();
  useBranchStore.setState({ branchId: null });
  onlineManager.setOnline(true);
  hideToast();
});

async function renderRoutes(
  routes: Parameters<typeof renderRouter>[0],
  initialUrl: string,
  options: RenderOptions
) {
  const { profile = managerProfile, language = 'en', isOnline = true } = options;
  const adapters = { ...defaultAdapters, ...options.adapters };
  usePreferences.setState({ language, appearance: 'system' });
  applyLanguagePreference(language, null);
  onlineManager.setOnline(isOnline);
  if (profile) {
    mockApi('get', '/me', profile);
    await signIn('test-token');
  }

  function AdaptersProvider({ children }: PropsWithChildren) {
    return <AdaptersContext value={adapters}>{children}</AdaptersContext>;
  }

  const view = renderRouter(routes, { initialUrl, wrapper: AdaptersProvider });
  await advanceTime(0);
  const user = userEvent.setup();

  async function pressButton(name: string | RegExp) {
    await user.press(await screen.findByRole('button', { name }));
    await advanceTime(0);
  }

  return { user, pressButton, adapters, getUrl: () => view.getPathnameWithParams() };
}

/** Renders the app's real routes at `url`. Timers are fake. */
export function renderApp({
  url = '/',
  ...options
}: RenderOptions & { readonly url?: string } = {}) {
  return renderRoutes(`${__dirname}/../../app`, url, options);
}

function TestLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}

/** Renders `element` as a screen above `/`. Every other route is blank, and timers are fake. */
export async function renderScreen(
  element: ReactElement,
  { params, ...options }: RenderOptions & { readonly params?: Record<string, string> } = {}
) {
  const routes = {
    _layout: TestLayout,
    index: () => null,
    subject: () => element,
    '[...other]': () => null,
  };
  const result = await renderRoutes(routes, '/', options);
  const subjectHref: unknown = { pathname: '/subject', params };
  act(() => router.push(subjectHref as Href));
  await advanceTime(0);
  return result;
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline: boolean): Promise<void> {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime(0);
}
