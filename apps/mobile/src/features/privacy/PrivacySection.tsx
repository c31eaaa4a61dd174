import { useMutation } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileUser from 'lucide-react-native/icons/file-user';
import Shredder from 'lucide-react-native/icons/shredder';

import type { Retention, Verification } from '@/api';
import { Button, InlineQueryView, Row, RowGroup, Section } from '@/components';
import { SharePdfRow } from '@/features/evidence';
import { formatFullName } from '@/features/identity';
import { formatDate } from '@/format';
import { useTranslation } from '@/i18n';
import { useLeaveScreen } from '@/navigation';
import { useIsManager } from '@/session';

import { confirmErasure } from './confirmErasure';
import { useRetention } from './queries';

export function PrivacySection({ verification }: { readonly verification: Verification }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const { id, fields } = verification;
  const query = useRetention(id);
  const leaveScreen = useLeaveScreen();
  const erasure = useMutation({
    mutationFn: () => confirmErasure(id, formatFullName(fields.identity)),
  });

  async function eraseRecord() {
    if (await erasure.mutateAsync()) leaveScreen();
  }

  function renderRetention({ retain_until, year_count, is_erasable }: Retention) {
    const date = formatDate(retain_until);
    return (
      <>
        <RowGroup>
          <Row
            icon={CalendarClock}
            tone={is_erasable ? 'warning' : 'neutral'}
            title={t(is_erasable ? 'privacy.retention.endedOn' : 'privacy.retention.until', {
              date,
            })}
            subtitle={t('privacy.retention.rule', { years: year_count })}
          />
          {isManager && (
            <SharePdfRow
              kind="personalData"
              verificationId={id}
              icon={FileUser}
              title={t('privacy.export')}
              subtitle={t('privacy.exportHint')}
            />
          )}
        </RowGroup>
        {isManager && is_erasable && (
          <Button
            label={t('privacy.erasure.action')}
            icon={Shredder}
            variant="destructive"
            onPress={eraseRecord}
            isLoading={erasure.isPending}
            requiresConnection
          />
        )}
      </>
    );
  }

  return (
    <Section label={t('privacy.title')}>
      <InlineQueryView query={query}>{renderRetention}</InlineQueryView>
    </Section>
  );
}
