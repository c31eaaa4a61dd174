import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from '../content/Icon';

/** The pressable element around it must have the checkbox role. */
export function CheckboxIcon({ isChecked }: { readonly isChecked: boolean }) {
  return (
    <Icon
      icon={isChecked ? SquareCheck : Square}
      size={24}
      color={isChecked ? 'accent' : 'textTertiary'}
    />
  );
}
