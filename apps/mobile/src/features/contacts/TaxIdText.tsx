import { Text } from '@/components';
import { maskNationalId } from '@/format';

const NATIONAL_ID_LENGTH = 11;

/** A tax ID in a list. A national ID is masked, because customers can see the screen. */
export function TaxIdText({ taxId }: { readonly taxId: string }) {
  return (
    <Text variant="caption" color="textSecondary" isMonospaced>
      {taxId.length === NATIONAL_ID_LENGTH ? maskNationalId(taxId) : taxId}
    </Text>
  );
}
