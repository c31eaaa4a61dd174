import { router } from 'expo-router';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Plus from 'lucide-react-native/icons/plus';
import TextSearch from 'lucide-react-native/icons/text-search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';

import type { Rule } from '@/api';
import { IconButton, NavigationRow, PagedList, SearchInput, StackScreen } from '@/components';
import { matchesSearch } from '@/format';
import { useTranslation } from '@/i18n';

import { useRules } from './queries';

export function RulesScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useRules();
  const newAction = {
    label: t('rules.new'),
    icon: Plus,
    onPress: () => router.navigate('/rules/new'),
  };

  return (
    <StackScreen
      title={t('rules.title')}
      layout="fill"
      actions={<IconButton {...newAction} variant="primary" />}
      toolbar={<SearchInput placeholder={t('rules.search')} onSearch={setSearch} />}>
      <PagedList
        query={query}
        items={query.data?.filter((rule) =>
          matchesSearch(
            [rule.party_name, rule.party_tax_id, rule.match_text, rule.warning].join(' '),
            search
          )
        )}
        renderRow={(rule) => <RuleRow rule={rule} />}
        filterKey={search}
        isFiltered={search !== ''}
        emptyState={{
          icon: MessageSquareWarning,
          title: t('rules.empty.title'),
          message: t('rules.empty.message'),
          action: newAction,
        }}
      />
    </StackScreen>
  );
}

function RuleRow({ rule }: { readonly rule: Rule }) {
  const { t } = useTranslation();
  const party = rule.party_name ?? rule.party_tax_id;
  const matchText =
    rule.match_text !== undefined && t('rules.descriptionContains', { text: rule.match_text });

  return (
    <NavigationRow
      icon={party === undefined ? TextSearch : UserRound}
      tone="warning"
      title={[party, matchText].filter(Boolean).join(' · ')}
      subtitle={rule.warning}
      onPress={() => router.navigate(`/rules/${rule.id}`)}
    />
  );
}
