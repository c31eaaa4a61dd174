import { test as baseTest, expect } from '@playwright/test';

import type { ApiClient } from '@/api/createApiClient';

import { App } from './App';
import {
  createOrganisation,
  createSessionApi,
  type OrganisationOptions,
  type TestOrganisation,
} from './devServer';

interface Fixtures {
  organisationOptions: OrganisationOptions;
  /** A new organisation for each test. */
  organisation: TestOrganisation;
  /** The API, as the organisation's manager. */
  api: ApiClient;
  /** Opens as the organisation's manager by default. An uncaught error fails the test. */
  app: App;
  /** A second phone. Opens as the organisation's staff member by default. */
  secondApp: App;
}

export const test = baseTest.extend<Fixtures>({
  organisationOptions: [{}, { option: true }],
  organisation: async ({ organisationOptions }, use) => {
    await use(await createOrganisation(organisationOptions));
  },
  api: async ({ organisation }, use) => {
    await use(createSessionApi(organisation.manager));
  },
  app: async ({ page, organisation }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new App(page, organisation.manager));
    expect(uncaughtErrors).toEqual([]);
  },
  secondApp: async ({ browser, organisation }, use) => {
    const context = await browser.newContext();
    await use(new App(await context.newPage(), organisation.staff));
    await context.close();
  },
});

export { expect };
