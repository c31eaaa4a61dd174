import type { FieldValues } from 'react-hook-form';

import { Select } from '@/components';
import { useStringField, type FieldBinding } from '@/forms';
import { useTranslation } from '@/i18n';

import { useBranchControl } from './branch';

interface BranchFieldProps<Values extends FieldValues, Output> extends FieldBinding<
  Values,
  Output
> {
  readonly isDisabled?: boolean;
  readonly className?: string;
}

/** A form field for a branch ID. Hidden while it holds the user's only branch. */
export function BranchField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: BranchFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { value, error, setValue } = useStringField({ control, name });
  const { options, isVisible, accessError } = useBranchControl(value);

  if (!isVisible) return null;
  return (
    <Select
      {...selectProps}
      label={t('common.branch')}
      options={options}
      value={value}
      error={accessError ?? error}
      onChange={setValue}
    />
  );
}
