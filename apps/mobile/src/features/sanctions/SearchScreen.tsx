import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Search from 'lucide-react-native/icons/search';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  Button,
  ErrorNotice,
  IconButton,
  RowGroup,
  Section,
  SegmentedControl,
  StackScreen,
  Text,
} from '@/components';
import { playHaptic } from '@/feedback';
import { useSchemaForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';
import { useLeaveScreen } from '@/navigation';

import { HistoryRow } from './HistoryRow';
import { searchSanctions, useSearchHistory } from './queries';
import { openSearchResult } from './routes';
import { emptyTerms, searchKinds, searchSchema } from './schema';
import { SearchFields } from './SearchFields';

const RECENT_SEARCH_COUNT = 3;

export function SearchScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(searchSchema, { kind: 'person', terms: emptyTerms });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const leaveScreen = useLeaveScreen();
  const { submit, isSubmitting, error } = useSubmit(form, async (search) => {
    const result = await searchSanctions(search);
    leaveScreen(() => {
      Keyboard.dismiss();
      playHaptic(result.hit_count > 0 ? 'warning' : 'success');
      openSearchResult(result.id);
    });
  });

  return (
    <StackScreen
      title={t('sanctions.title')}
      actions={
        <IconButton
          icon={History}
          label={t('sanctions.history.title')}
          onPress={() => router.navigate('/sanctions/queries')}
          className="-mr-2.5"
        />
      }
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={t('common.search')}
            icon={Search}
            onPress={submit}
            isLoading={isSubmitting}
            requiresConnection
          />
        </>
      }>
      <SegmentedControl
        accessibilityLabel={t('sanctions.search.kind')}
        options={searchKinds.map((value) => ({ value, label: t(`sanctions.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => {
          form.setValue('kind', value);
          form.clearErrors();
        }}
      />
      <SearchFields key={kind} kind={kind} form={form} onSubmit={submit} />
      <Text variant="caption" color="textSecondary">
        {t(`sanctions.search.hints.${kind}`)}
      </Text>
      <RecentSearches />
    </StackScreen>
  );
}

function RecentSearches() {
  const { t } = useTranslation();
  const searches = useSearchHistory().data?.slice(0, RECENT_SEARCH_COUNT);
  if (!searches?.length) return null;
  return (
    <Section label={t('sanctions.history.recent')}>
      <RowGroup>
        {searches.map((search) => (
          <HistoryRow key={search.id} search={search} />
        ))}
      </RowGroup>
    </Section>
  );
}
