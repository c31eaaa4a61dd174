import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { User } from '@/api';
import {
  Avatar,
  IconButton,
  NavigationRow,
  PagedList,
  SearchInput,
  StackScreen,
  Text,
} from '@/components';
import { formatPhone, matchesSearch } from '@/format';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

import { useUsers } from './queries';

export function UserListScreen() {
  const { t } = useTranslation();
  const query = useUsers();
  const [search, setSearch] = useState('');
  const addAction = {
    icon: Plus,
    label: t('team.user.add'),
    onPress: () => router.navigate('/users/new'),
  };

  return (
    <StackScreen
      title={t('team.users')}
      layout="fill"
      actions={<IconButton {...addAction} variant="primary" />}
      toolbar={<SearchInput placeholder={t('team.user.search')} onSearch={setSearch} />}>
      <PagedList
        query={query}
        items={query.data?.filter(({ fields }) => matchesSearch(fields.name, search))}
        filterKey={search}
        isFiltered={search !== ''}
        renderRow={(user) => <UserRow user={user} />}
        getSectionLabel={(user) => t(user.is_active ? 'team.user.active' : 'team.user.inactive')}
        emptyState={{
          icon: Users,
          title: t('team.setup.users.title'),
          message: t('team.setup.users.message'),
          action: addAction,
        }}
      />
    </StackScreen>
  );
}

function UserRow({ user: { id, fields, is_active: isActive } }: { readonly user: User }) {
  const { t } = useTranslation();
  const { branches } = useProfile();
  const branchNames = branches
    .filter((branch) => fields.branch_ids.includes(branch.id))
    .map(({ name }) => name);
  const branchText =
    branchNames.length > 2
      ? t('team.user.branchCount', { count: branchNames.length })
      : branchNames.join(', ');
  return (
    <NavigationRow
      leading={<Avatar name={fields.name} />}
      title={fields.name}
      titleColor={isActive ? 'textPrimary' : 'textSecondary'}
      subtitle={
        <>
          <Text
            variant="caption"
            color={isActive && fields.role === 'manager' ? 'accent' : 'textSecondary'}>
            {t(`common.roles.${fields.role}`)}
          </Text>
          {` · ${branchText}\n${formatPhone(fields.phone)}`}
        </>
      }
      onPress={() => router.navigate({ pathname: '/users/[id]', params: { id } })}
    />
  );
}
