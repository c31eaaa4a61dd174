import { useController, useWatch } from 'react-hook-form';

import { FieldFrame, OptionRow, RowGroup } from '@/components';
import { PhoneField, SegmentedField, TextField, type SchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { roles, type userSchema } from './schema';

type ControlProps = Pick<SchemaForm<typeof userSchema>, 'control'>;

export function UserFormFields({
  control,
  phoneHint,
}: ControlProps & { readonly phoneHint: string }) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: 'fields.role' });
  return (
    <>
      <TextField
        control={control}
        name="fields.name"
        label={t('team.user.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <PhoneField
        control={control}
        name="fields.phone"
        label={t('auth.phoneLabel')}
        hint={phoneHint}
        returnKeyType="done"
      />
      <SegmentedField
        control={control}
        name="fields.role"
        label={t('team.user.role')}
        hint={t(`team.user.roleHints.${role}`)}
        options={roles.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
      />
      <BranchesField control={control} />
    </>
  );
}

function BranchesField({ control }: ControlProps) {
  const { t } = useTranslation();
  const { branches } = useProfile();
  const { field, fieldState } = useController({ control, name: 'fields.branch_ids' });
  const selectedIds = field.value;

  function toggleBranch(branchId: string) {
    const otherIds = selectedIds.filter((id) => id !== branchId);
    field.onChange(selectedIds.includes(branchId) ? otherIds : [...otherIds, branchId]);
  }

  if (branches.length === 1) return null;
  return (
    <FieldFrame label={t('team.user.branches')} error={fieldState.error?.message}>
      <RowGroup>
        {branches.map(({ id, name }) => (
          <OptionRow
            key={id}
            role="checkbox"
            title={name}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleBranch(id)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
