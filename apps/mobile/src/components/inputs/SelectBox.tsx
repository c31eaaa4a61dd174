import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Pressable, type PressHandler } from '../controls/Pressable';
import { FieldFrame, getInputBoxClassName, type FieldFrameProps } from './FieldFrame';

interface SelectedValueProps {
  /** The label of the current selection. */
  readonly text: string | undefined;
  readonly placeholder?: string;
  readonly error?: string;
  readonly isDisabled?: boolean;
}

export function SelectedValue({ text, placeholder, error, isDisabled }: SelectedValueProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-[52px] flex-row items-center gap-2 px-3 py-2 ${getInputBoxClassName(false, error !== undefined)}`}>
      <Text
        variant="control"
        weight="regular"
        color={text === undefined ? 'textTertiary' : 'textPrimary'}
        className="flex-1">
        {text ?? placeholder ?? t('common.select')}
      </Text>
      <Icon icon={isDisabled ? Lock : ChevronDown} size={18} color="textSecondary" />
    </View>
  );
}

interface SelectBoxProps extends FieldFrameProps, SelectedValueProps {
  readonly onPress: PressHandler;
}

/** A field that shows a selection and opens a chooser of the caller's, such as a contact search. */
export function SelectBox({
  text,
  placeholder,
  onPress,
  isDisabled,
  ...frameProps
}: SelectBoxProps) {
  const { label, error } = frameProps;
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        aria-label={text === undefined ? label : `${label}: ${text}`}
        onPress={onPress}
        isDisabled={isDisabled}
        // A value that cannot be changed must stay readable.
        style={isDisabled && { opacity: 1 }}>
        <SelectedValue
          text={text}
          placeholder={placeholder}
          error={error}
          isDisabled={isDisabled}
        />
      </Pressable>
    </FieldFrame>
  );
}
