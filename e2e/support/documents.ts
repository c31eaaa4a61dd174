import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translator';

import { getButton } from './buttons';
import { selectSheetOption } from './options';

export async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await getButton(page, fieldLabel).click();
  await selectSheetOption(page, optionName);
}

export async function fillDocument(
  page: Page,
  t: Translate,
  partyLabel: string,
  contactName = 'Gülşah Çetinkaya'
) {
  await selectOption(page, partyLabel, contactName);
  await selectOption(page, t('stock.product'), '14 ayar takı');
  await page.getByLabel(t('documents.line.quantity')).fill('12');
  await page.getByLabel(t('documents.line.unitPrice')).fill('4500');
  await page.getByLabel(t('contacts.paymentMethod')).selectOption('transfer');
}
