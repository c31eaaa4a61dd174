import { test as baseTest, expect, type Page } from '@playwright/test';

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

function collectUncaughtErrors(page: Page): Error[] {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  return errors;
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
    const uncaughtErrors = collectUncaughtErrors(page);
    await use(new App(page, organisation.manager));
    expect(uncaughtErrors).toEqual([]);
  },
  secondApp: async ({ browser, organisation }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const uncaughtErrors = collectUncaughtErrors(page);
    await use(new App(page, organisation.staff));
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
