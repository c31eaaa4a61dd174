import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';

import { Button, NavigationRow, RowGroup, StackScreen } from '@/components';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { useUsers } from './queries';

export function BranchListScreen() {
  const { t } = useTranslation();
  const { branches } = useProfile();
  const { data: users } = useUsers();

  function describeStaff(branchId: string): string | undefined {
    const staff = users?.filter(
      ({ fields, is_active }) =>
        is_active && fields.role === 'staff' && fields.branch_ids.includes(branchId)
    );
    if (!staff) return undefined;
    return staff.length === 0
      ? t('team.branch.noStaff')
      : t('team.branch.staffCount', { count: staff.length });
  }

  return (
    <StackScreen title={t('team.branches')}>
      <RowGroup>
        {branches.map(({ id, name }) => (
          <NavigationRow
            key={id}
            icon={Store}
            title={name}
            subtitle={describeStaff(id)}
            onPress={() => router.navigate({ pathname: '/branches/[id]', params: { id } })}
          />
        ))}
      </RowGroup>
      <Button
        label={t('team.branch.add')}
        icon={Plus}
        variant="dashed"
        onPress={() => router.navigate('/branches/new')}
      />
    </StackScreen>
  );
}
