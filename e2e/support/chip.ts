import { formatDate } from '@/format/date';

import { cards } from '../../testdata/chip-cards.json';
import type { Wizard } from './Wizard';

export async function enterAccessValues(
  wizard: Wizard,
  cardName: keyof typeof cards = 'adult'
): Promise<void> {
  const { documentNumber, birthDate, expiryDate } = cards[cardName].holder;
  await wizard.getField('identity.fields.doc_no').fill(documentNumber);
  await wizard.getField('identity.fields.birth_date').fill(formatDate(birthDate));
  await wizard.getField('identity.fields.doc_expiry').fill(formatDate(expiryDate));
  await wizard.getButton('chip.access.submit').click();
}

/** Starts a read, from the wizard's first screen, with the values that are printed on one card. */
export async function startChipRead(wizard: Wizard, cardName?: keyof typeof cards): Promise<void> {
  await wizard.getButton('chip.start.action').click();
  await enterAccessValues(wizard, cardName);
}
