import type { Locator, Page } from '@playwright/test';

/** Finds buttons by their whole accessible name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Presses the first button whose whole accessible name is `name`. */
export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).first().click();
}

/** Presses the first button whose accessible name contains `text`, such as a row or a select. */
export async function pressButtonContaining(scope: Page | Locator, text: string): Promise<void> {
  await scope.getByRole('button', { name: text }).first().click();
}
