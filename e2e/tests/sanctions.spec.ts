import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { selectSheetOption } from '../support/options';
import { openRecord, sealOpenRecord } from '../support/verifications';
import { Wizard } from '../support/Wizard';

const LISTED_NATIONAL_ID = '19999999936';

async function searchTerm(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
  await page.getByRole('button', { name: 'Search', exact: true }).click();
}

async function saveDecision(page: Page, outcome: string): Promise<void> {
  await page.getByRole('radio', { name: outcome }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Compared the birthplace.');
  await page.getByRole('button', { name: 'Save decision' }).click();
}

test('a Turkish spelling finds a listed Russian name', async ({ app, page }) => {
  await app.open();
  await page.getByRole('button', { name: 'Sanctions', exact: true }).click();

  await searchTerm(page, 'Full name', 'Yevgeni Mihayloviç Primerçuk');

  await page.getByRole('button', { name: 'Yevgeniy Mikhailovich Primerchuk' }).click();
  await expect(page.getByRole('dialog')).toContainText('23.11.1965');
});

test('a company is found by its registry number and country', async ({ app, page }) => {
  await app.open('/sanctions');
  await page.getByRole('radio', { name: 'Company' }).click();
  await page.getByRole('button', { name: 'Country' }).click();
  await selectSheetOption(page, /Türkiye|Turkey/);

  await searchTerm(page, 'Registry or tax number', '999001');

  await expect(page.getByRole('button', { name: 'NUMUNE KUYUMCULUK' })).toContainText('999001-5');
});

test('a search appears in the history', async ({ app, page }) => {
  await app.open('/sanctions');
  await searchTerm(page, 'Full name', 'Derya Bulut');
  await page.getByRole('heading', { name: 'No match' }).waitFor();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Derya Bulut' })).toContainText('No match');
});

test('an unreachable service is an error and not "No match"', async ({ app, page }) => {
  await app.open('/sanctions');
  await app.failRequests('/sanctions/search');

  await searchTerm(page, 'Full name', 'Derya Bulut');

  await expect(page.getByRole('alert')).toContainText('unavailable');
  await expect(page.getByText('No match')).toHaveCount(0);
});

test('a listed customer is flagged on the record and never in the wizard', async ({
  app,
  page,
}) => {
  const wizard = new Wizard(page);
  const screeningTexts = page.getByText(/sanctions|possible match/i).filter({ visible: true });
  await app.open('/verifications/new');
  await wizard.typeIdentity({ national_id: LISTED_NATIONAL_ID });
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone();
  await wizard.getButton('wizard.form.submit').waitFor();
  await expect(screeningTexts).toHaveCount(0);
  await wizard.signForm();
  await wizard.getButton('common.save').waitFor();
  await expect(screeningTexts).toHaveCount(0);
  await wizard.getButton('common.save').click();

  await openRecord(page, 'Gülşah Çetinkaya');

  await expect(page.getByRole('alert')).toContainText('Possible sanctions match');
});

test.describe('with a possible match', () => {
  test.use({ organisationOptions: { seed: true } });

  test('the record can be sealed after the match is dismissed', async ({ app, page }) => {
    await app.open('/verifications?status=pending_seal');
    await openRecord(page, 'Yusuf Temsili');
    await page.getByRole('button', { name: 'Review match' }).click();

    await saveDecision(page, 'Different person');
    await sealOpenRecord(page);

    await expect(page.getByRole('button', { name: 'TEMSILI, Yousef' })).toContainText(
      'Different person'
    );
  });

  test('a decision made from Home empties the pending list', async ({ app, page }) => {
    await app.open();
    await page.getByRole('button', { name: '1 possible sanctions match' }).click();
    await page.getByRole('button', { name: 'Yusuf Temsili' }).click();

    await saveDecision(page, 'Same person');

    await expect(page.getByRole('heading', { name: 'No match is waiting' })).toBeVisible();
  });
});
