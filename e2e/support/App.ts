import type { Page } from '@playwright/test';

import type { Login } from './devServer';
import { apiUrl } from './environment';

/** Controls the app's dev entry in one browser page, which stands for one phone. */
export class App {
  constructor(
    readonly page: Page,
    private readonly defaultLogin: Login
  ) {}

  /** Opens `path` with a stored session, without the SMS form. */
  async open(path = '/', login = this.defaultLogin): Promise<void> {
    await this.openBlankPage();
    await this.page.evaluate((token) => {
      localStorage.setItem('secure.session-token', token);
      const profileKeys = Object.keys(localStorage).filter((key) =>
        key.includes('session/profile')
      );
      for (const key of profileKeys) localStorage.removeItem(key);
    }, login.token);
    await this.page.goto(path);
    await this.page.getByRole('heading').first().waitFor();
  }

  /** Opens `path` and waits until the app has received the response of each API path. */
  async openAndPrefetch(path: string, ...apiPaths: string[]): Promise<void> {
    const prefetches = apiPaths.map((apiPath) =>
      this.page.waitForEvent('requestfinished', (request) => request.url() === apiUrl + apiPath)
    );
    await Promise.all([this.open(path), ...prefetches]);
  }

  /** Sets a setting of the dev panel, before or after `open`. */
  async setDevSetting(name: string, value: string): Promise<void> {
    if (this.page.url() === 'about:blank') await this.openBlankPage();
    await this.page.evaluate(
      (setting) => {
        localStorage.setItem(setting.key, setting.value);
        window.dispatchEvent(new StorageEvent('storage', { key: setting.key }));
      },
      { key: `dev.${name}`, value }
    );
  }

  /** Blocks the API and reports no network. The app itself can still be reloaded, as on a phone. */
  async goOffline(): Promise<void> {
    await this.page.route(`${apiUrl}/**`, (route) => route.abort('internetdisconnected'));
    await this.setDevSetting('network', 'offline');
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(`${apiUrl}/**`);
    await this.setDevSetting('network', 'online');
  }

  /** Answers requests for the API path `pathname` with a 503. */
  async failRequests(pathname: string): Promise<void> {
    await this.page.route(
      (url) => url.origin === apiUrl && url.pathname === pathname,
      (route) =>
        route.fulfill({
          status: 503,
          contentType: 'application/problem+json',
          json: { title: 'Service Unavailable', status: 503, code: 'service_unavailable' },
        })
    );
  }

  /** Gives access to the origin's storage without starting the app. */
  private async openBlankPage(): Promise<void> {
    await this.page.route(
      '/blank',
      (route) => route.fulfill({ contentType: 'text/html', body: '' }),
      { times: 1 }
    );
    await this.page.goto('/blank');
  }
}
