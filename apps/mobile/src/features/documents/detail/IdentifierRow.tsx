import Copy from 'lucide-react-native/icons/copy';

import { Icon, ValueRow } from '@/components';
import { copyText } from '@/feedback';

/** Copies `value` when it is pressed. */
export function IdentifierRow({
  label,
  value,
}: {
  readonly label: string;
  readonly value: string;
}) {
  return (
    <ValueRow
      label={label}
      value={value}
      isMonospaced
      trailing={<Icon icon={Copy} size={16} color="accent" />}
      onPress={() => copyText(value)}
    />
  );
}
