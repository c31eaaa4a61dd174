import { getButton, pressButton, pressButtonContaining } from '../support/buttons';
import { fillDocument } from '../support/documents';
import { test } from '../support/screenshotFixtures';
import { Wizard } from '../support/Wizard';

// A browser has no system text size. Unlike a phone, this rule ignores `maxFontSizeMultiplier` and
// leaves `fontScale` at 1, so layouts that depend on either keep their regular form.
const LARGE_TEXT_STYLE = '[dir="auto"], input, textarea { zoom: 1.3 }';

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await page.addStyleTag({ content: LARGE_TEXT_STYLE });
  await page.getByText('Ana hesap').waitFor();
});

test('the tabs at 130% text size', async ({ page, t, saveScreenshot }) => {
  await saveScreenshot('large-text-home');
  const tabs = [
    { name: 'menu', labelKey: 'menu.title', rowName: t('contacts.title') },
    { name: 'bank', labelKey: 'bank.tab', rowName: 'Mert Şahinoğlu' },
    { name: 'documents', labelKey: 'documents.title', rowName: 'Elif Uğurlu' },
    { name: 'verifications', labelKey: 'verifications.title', rowName: 'Gülşah Çetinkaya' },
  ] as const;
  for (const { name, labelKey, rowName } of tabs) {
    await page.getByRole('tab', { name: t(labelKey) }).click();
    await page.getByRole('button', { name: rowName }).first().waitFor();
    await saveScreenshot(`large-text-${name}`);
  }
  await page
    .getByRole('button', { name: /^Gülşah Çetinkaya/ })
    .first()
    .click();
  await page.getByText(t('identity.fields.birth_date')).waitFor();
  await saveScreenshot('large-text-verification');
});

test('the wizard at 130% text size', async ({ page, t, saveScreenshot }) => {
  const wizard = new Wizard(page, t);
  await page.getByRole('button', { name: t('verifications.new') }).click();
  await saveScreenshot('large-text-wizard-start');
  await wizard.typeIdentity();
  await wizard.pressNext();
  await wizard.enterDetails();
  await wizard.verifyPhone();
  await page.getByRole('checkbox').waitFor();
  await saveScreenshot('large-text-wizard-form');
  await wizard.signForm();
  await saveScreenshot('large-text-wizard-review');
});

test('an invoice at 130% text size', async ({ page, t, saveScreenshot }) => {
  await page.getByRole('button', { name: t('documents.types.invoice.new') }).click();
  await fillDocument(page, t, t('documents.types.invoice.party'));
  await saveScreenshot('large-text-invoice-editor');
  await page.getByRole('button', { name: t('documents.preview') }).click();
  await page
    .getByText(t('series.kinds.e_archive'), { exact: true })
    .filter({ visible: true })
    .waitFor();
  await saveScreenshot('large-text-invoice-preview');
});

test('a document at 130% text size', async ({ page, t, saveScreenshot }) => {
  await page.getByRole('tab', { name: t('documents.title') }).click();
  await pressButtonContaining(page, 'Elif Uğurlu');
  await getButton(page, t('documents.sharePdf')).waitFor();
  await saveScreenshot('large-text-document');
  await getButton(page, t('documents.cancellation.action')).scrollIntoViewIfNeeded();
  await saveScreenshot('large-text-document-end');
});

test('a contact at 130% text size', async ({ page, t, saveScreenshot }) => {
  await page.getByRole('tab', { name: t('menu.title') }).click();
  await pressButton(page, t('contacts.title'));
  await page.getByRole('button', { name: 'Altınbaşak' }).waitFor();
  await saveScreenshot('large-text-contacts');
  await pressButtonContaining(page, 'Altınbaşak');
  await page.getByText('Sipariş avansı').scrollIntoViewIfNeeded();
  await saveScreenshot('large-text-contact-account');
  await page.getByRole('radio', { name: t('contacts.tabs.details') }).click();
  await page.getByText(t('contacts.fields.email')).scrollIntoViewIfNeeded();
  await saveScreenshot('large-text-contact-details');
});

test('stock moves and series at 130% text size', async ({ page, t, saveScreenshot }) => {
  await page.getByRole('tab', { name: t('menu.title') }).click();
  await pressButton(page, t('series.title'));
  await page.getByRole('button', { name: 'KPC' }).waitFor();
  await saveScreenshot('large-text-series');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('stock.title'));
  await pressButtonContaining(page, 'Çeyrek altın');
  await page
    .getByText(t('stock.moves.titles.document.out'), { exact: true })
    .scrollIntoViewIfNeeded();
  await saveScreenshot('large-text-product');
});
