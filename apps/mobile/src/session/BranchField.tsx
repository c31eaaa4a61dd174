import type { FieldValues } from 'react-hook-form';

import { SelectField, type FieldBinding } from '@/forms';
import { useTranslation } from '@/i18n';

import { useBranchOptions } from './branch';

/** A form field for a branch ID. Hidden for a user with one branch. */
export function BranchField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output> & { readonly isDisabled?: boolean }
) {
  const { t } = useTranslation();
  const options = useBranchOptions();

  if (options.length < 2) return null;
  return <SelectField {...props} label={t('common.branch')} options={options} />;
}
