import { randomInt } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { getTranslator, type TranslationKey } from '@/i18n/translator';

import { getButton } from './buttons';
import { getLatestCode } from './devServer';
import { selectSheetOption } from './options';

const TYPED_IDENTITY = {
  national_id: '10000000146',
  last_name: 'Çetinkaya',
  first_name: 'Gülşah',
  birth_date: '12041990',
  doc_no: 'A12B34567',
  doc_expiry: '21052036',
};

/** A new number for each use, because the daily code limit counts per phone number. */
export function generateCustomerPhone(): string {
  return `0542${randomInt(1_000_000, 10_000_000)}`;
}

/** Performs the wizard's steps as a user would. */
export class Wizard {
  constructor(
    private readonly page: Page,
    private readonly t = getTranslator('en').t
  ) {}

  getButton(key: TranslationKey): Locator {
    return getButton(this.page, this.t(key));
  }

  getField(key: TranslationKey): Locator {
    return this.page.getByRole('textbox', { name: this.t(key), exact: true });
  }

  async openCamera(): Promise<void> {
    await this.getButton('wizard.start.useCamera').click();
  }

  /** Holds each side of the selected specimen up to the camera, which captures automatically. */
  async scanSpecimen(): Promise<void> {
    await this.openCamera();
    await this.page.getByRole('button', { name: 'Specimen front' }).click();
    await this.page.getByRole('heading', { name: this.t('cardScan.back.title') }).waitFor();
    await this.page.getByRole('button', { name: 'Specimen back' }).click();
    await this.page.getByRole('heading', { name: this.t('wizard.confirm.title') }).waitFor();
  }

  async typeIdentity(overrides: Partial<typeof TYPED_IDENTITY> = {}): Promise<void> {
    await this.openCamera();
    await this.getButton('cardScan.typeInstead').click();
    const values = { ...TYPED_IDENTITY, ...overrides };
    for (const name of Object.keys(values) as (keyof typeof values)[]) {
      await this.getField(`identity.fields.${name}`).fill(values[name]);
    }
  }

  async typePassport(): Promise<void> {
    await this.openCamera();
    await this.getButton('cardScan.typeInstead').click();
    await this.page.getByRole('button', { name: `${this.t('identity.documentType')}:` }).click();
    await selectSheetOption(this.page, this.t('identity.documentTypes.passport'));
    await this.getField('identity.fields.last_name').fill('Mustermann');
    await this.getField('identity.fields.first_name').fill('Erika');
    await this.getField('identity.fields.birthplace').fill('Berlin');
    await this.getField('identity.fields.birth_date').fill('12081964');
    await this.getField('identity.passportNumber').fill('C01X00T47');
    await this.getField('identity.fields.doc_expiry').fill('28022036');
    await this.page.getByRole('button', { name: this.t('identity.fields.nationality') }).click();
    await selectSheetOption(this.page, /Germany|Almanya/);
  }

  async pressNext(): Promise<void> {
    await this.getButton('common.next').click();
  }

  async enterDetails(): Promise<void> {
    await this.getField('identity.items.address').fill(
      'Örnek Mah. 12. Sok. 4/2, Kadıköy, İstanbul'
    );
    await this.getField('identity.items.occupation').fill('Mimar');
    await this.pressNext();
  }

  async verifyPhone(phone = generateCustomerPhone()): Promise<void> {
    await this.getField('auth.phoneLabel').fill(phone);
    await this.confirmPhone(phone);
  }

  /** Sends a code to the number that is in the field, and enters it. */
  async confirmPhone(phone: string): Promise<void> {
    await this.getButton('auth.sendCode').click();
    await this.getField('auth.codeLabel').waitFor();
    await this.getField('auth.codeLabel').fill(await getLatestCode(phone));
  }

  async skipPhone(): Promise<void> {
    // The previous step has a Later button too.
    await this.getField('auth.phoneLabel').waitFor();
    await this.getButton('wizard.later').click();
  }

  async fillForm(): Promise<void> {
    await this.page.getByRole('checkbox').check();
    for (const question of await this.page.getByRole('radiogroup').all()) {
      await question.getByRole('radio').first().click();
    }
    await this.drawSignature();
  }

  async signForm(): Promise<void> {
    await this.fillForm();
    await this.getButton('wizard.form.submit').click();
  }

  /** Goes from the second step to the saved record. */
  async completeRemainingSteps(): Promise<void> {
    await this.enterDetails();
    await this.verifyPhone();
    await this.signForm();
    await this.getButton('common.save').click();
  }

  /** Goes from the second step to a saved record that has only the identity. */
  async skipRemainingSteps(): Promise<void> {
    for (const stepNumber of [2, 3, 4]) {
      const name = this.t('wizard.progress', { stepNumber, stepCount: 5 });
      await this.page.getByRole('progressbar', { name }).waitFor();
      await this.getButton('wizard.later').click();
    }
    await this.getButton('common.save').click();
  }

  private async drawSignature(): Promise<void> {
    const signatureBox = this.page.getByLabel(this.t('kycForm.signatureBox'));
    await signatureBox.scrollIntoViewIfNeeded();
    const bounds = await signatureBox.boundingBox();
    if (!bounds) throw new Error('The signature box is not visible');
    for (let index = 0; index < 40; index += 1) {
      const angle = index * 0.7;
      await this.page.mouse.move(
        bounds.x + 60 + index * 4 + 16 * Math.sin(angle),
        bounds.y + 66 + (42 - index) * Math.cos(angle)
      );
      if (index === 0) await this.page.mouse.down();
    }
    await this.page.mouse.up();
  }
}
