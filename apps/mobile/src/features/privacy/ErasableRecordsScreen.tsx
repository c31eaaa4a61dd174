import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { useIsOnline, type ErasableVerification } from '@/api';
import { Avatar, Notice, PagedList, Row, StackScreen, TextButton } from '@/components';
import { formatFullName } from '@/features/identity';
import { openVerification } from '@/features/verifications';
import { formatDate } from '@/format';
import { useTranslation } from '@/i18n';

import { confirmErasure } from './confirmErasure';
import { useErasableRecords } from './queries';

export function ErasableRecordsScreen() {
  const { t } = useTranslation();
  const query = useErasableRecords();
  return (
    <StackScreen title={t('privacy.erasable.title')} layout="fill">
      <PagedList
        query={query}
        items={query.data}
        header={query.data?.length ? <Notice message={t('privacy.erasable.notice')} /> : null}
        renderRow={(record) => <ErasableRow record={record} />}
        emptyState={{
          icon: CalendarClock,
          title: t('privacy.erasable.emptyTitle'),
          message: t('privacy.erasable.emptyMessage'),
        }}
      />
    </StackScreen>
  );
}

function ErasableRow({ record }: { readonly record: ErasableVerification }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const name = formatFullName(record);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={t('privacy.erasable.endedOn', { date: formatDate(record.retain_until) })}
      onPress={() => openVerification(record.id)}
      action={
        isOnline && (
          <TextButton
            label={t('privacy.erasure.confirm')}
            color="error"
            onPress={() => confirmErasure(record.id, name)}
          />
        )
      }
    />
  );
}
