import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components';
import { useTranslation } from '@/i18n';

import { TextField, type TextFieldProps } from './textFields';

/** A masked field with a button that reveals its text. Autofill is off by default. */
export function PasswordField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          variant="subtle"
          label={t(isRevealed ? 'common.hide' : 'common.show')}
          onPress={() => setIsRevealed(!isRevealed)}
          className="-mr-2"
        />
      }
      {...props}
    />
  );
}
