import { appendFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '../support/fixtures';
import { getLocks, openRecord, sealOpenRecord } from '../support/verifications';
import { Wizard } from '../support/Wizard';

const OBJECT_DIRECTORY = path.join(__dirname, '../../server/.objects/verifications');

async function saveWithoutPhone(wizard: Wizard): Promise<void> {
  await wizard.typeIdentity();
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.skipPhone();
  await wizard.signForm();
  await wizard.getButton('common.save').click();
}

test('acceptance check 2: an invalid national ID shows a checksum error and disables Next', async ({
  app,
  page,
}) => {
  const wizard = new Wizard(page);
  await app.open('/verifications/new');
  await wizard.scanSpecimen();

  await wizard.getField('identity.fields.national_id').fill('12345678901');

  await expect(page.getByRole('alert')).toContainText('checksum');
  await expect(wizard.getButton('common.next')).toBeDisabled();
});

test('acceptance check 3: a completed wizard adds one pending row with nothing missing', async ({
  app,
  page,
  organisation,
}) => {
  const wizard = new Wizard(page);
  await app.open('/verifications', organisation.staff);
  await expect(page.getByText('No verifications yet')).toBeVisible();

  await wizard.getButton('verifications.empty.action').click();
  await wizard.scanSpecimen();
  await wizard.pressNext();
  await wizard.completeRemainingSteps();

  await expect(getLocks(page)).toHaveAccessibleName('Seal of Pınar Altıntaş: Pending seal');
  await getLocks(page).click();
  await expect(page.getByRole('dialog')).toContainText('Nothing is missing');
});

test('acceptance check 5: the lock of a record without a phone lists it', async ({ app, page }) => {
  await app.open('/verifications/new');
  await saveWithoutPhone(new Wizard(page));

  await getLocks(page, 'Gülşah Çetinkaya: Incomplete').click();

  await expect(page.getByRole('dialog')).toContainText('Missing: phone');
});

test('verifying the missing phone from the detail makes the record sealable', async ({
  app,
  page,
}) => {
  const wizard = new Wizard(page);
  await app.open('/verifications/new');
  await saveWithoutPhone(wizard);
  await openRecord(page, 'Gülşah Çetinkaya');

  await wizard.getButton('verifications.completeRecord').click();
  await wizard.verifyPhone();
  await wizard.getButton('common.save').click();

  await expect(wizard.getButton('verifications.seal.action')).toBeEnabled();
});

test('the lock of an incomplete record opens its missing step', async ({ app, page }) => {
  const wizard = new Wizard(page);
  await app.open('/verifications/new');
  await saveWithoutPhone(wizard);
  await getLocks(page, 'Gülşah Çetinkaya: Incomplete').click();

  await wizard.getButton('verifications.completeRecord').click();
  await wizard.verifyPhone();
  await wizard.getButton('common.save').click();

  await expect(getLocks(page)).toHaveAccessibleName(/Pending seal/);
});

test('a common occupation is entered with one tap', async ({ app, page }) => {
  const wizard = new Wizard(page);
  await app.open('/verifications/new');
  await wizard.typeIdentity();
  await wizard.pressNext();

  await page.getByRole('button', { name: 'Retired' }).click();

  await expect(wizard.getField('identity.items.occupation')).toHaveValue('Retired');
});

test('an altered stored signature is reported as invalid', async ({ app, page }) => {
  const wizard = new Wizard(page);
  await app.open('/verifications/new');
  await wizard.typeIdentity();
  await wizard.pressNext();
  await wizard.completeRemainingSteps();
  await openRecord(page, 'Gülşah Çetinkaya');
  await sealOpenRecord(page);

  // A typed record has no photos, so its only object is the signature.
  const recordDirectory = path.join(OBJECT_DIRECTORY, path.basename(page.url()));
  for (const name of readdirSync(recordDirectory)) {
    appendFileSync(path.join(recordDirectory, name), '0');
  }
  await wizard.getButton('common.back').click();
  await getLocks(page).click();

  await expect(page.getByRole('dialog')).toContainText('Signature invalid');
});

test.describe('with sample records', () => {
  test.use({ organisationOptions: { seed: true } });

  test('acceptance check 4: the lock of a sealed record shows sealer, time and signature', async ({
    app,
    page,
  }) => {
    await app.open('/verifications');
    await openRecord(page, 'Gülşah Çetinkaya');
    await sealOpenRecord(page);
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await getLocks(page, 'Gülşah Çetinkaya: Sealed').click();

    await expect(page.getByRole('dialog')).toContainText(
      /Sealed byKemal AydınTime.+\d\d:\d\dSignature valid/
    );
  });

  test('search finds a Turkish name from ASCII letters', async ({ app, page }) => {
    await app.open('/verifications');

    await page.getByLabel('Search by name').fill('isik');

    await expect(getLocks(page)).toHaveCount(1);
    await expect(getLocks(page, 'Burak Işık')).toBeVisible();
  });
});
