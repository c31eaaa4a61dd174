import type { ChipAccessValues, SideReading } from './types';

/** Returns the values that unlock the chip, if the side has an MRZ and their check digits pass. */
export function getChipAccessValues({
  mrzFields,
}: Pick<SideReading, 'mrzFields'>): ChipAccessValues | undefined {
  const { documentNumber, birthDate, expiryDate } = mrzFields;
  if (!documentNumber?.isChecked || !birthDate?.isChecked || !expiryDate?.isChecked)
    return undefined;
  return {
    documentNumber: documentNumber.value,
    birthDate: birthDate.value,
    expiryDate: expiryDate.value,
  };
}
