import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { playHaptic } from '@/feedback';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Pressable } from './Pressable';

/** The box alone, for a row that is itself the checkbox. */
export function CheckboxIcon({ isChecked }: { readonly isChecked: boolean }) {
  return (
    <Icon
      icon={isChecked ? SquareCheck : Square}
      size={24}
      color={isChecked ? 'accent' : 'textTertiary'}
    />
  );
}

interface CheckboxProps {
  readonly label: string;
  readonly isChecked: boolean;
  readonly onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      className="min-h-11 flex-row items-center gap-2.5"
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}>
      <CheckboxIcon isChecked={isChecked} />
      <Text className="flex-1">{label}</Text>
    </Pressable>
  );
}
