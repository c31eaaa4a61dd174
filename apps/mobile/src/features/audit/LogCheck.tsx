import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ErrorNotice, Row, RowGroup, TextButton } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { useAuditCheck } from './queries';

const tiles = {
  unchecked: { icon: ShieldCheck, tone: 'accent' },
  running: { icon: ShieldCheck, tone: 'accent' },
  intact: { icon: ShieldCheck, tone: 'success' },
  altered: { icon: ShieldAlert, tone: 'error', titleColor: 'error' },
} as const;

/** Lets a manager verify the signatures of the whole log. */
export function LogCheck() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { mutate, isPending, data: check, error, verifiedFraction } = useAuditCheck();
  const outcome = check?.is_intact ? 'intact' : 'altered';
  const activity = isPending ? 'running' : 'unchecked';
  const state = check ? outcome : activity;
  return (
    <>
      <RowGroup>
        <Row
          {...tiles[state]}
          title={t(`audit.check.${state}.title`)}
          subtitle={t(`audit.check.${state}.message`, {
            amount: formatNumber(check?.event_count ?? 0),
            percent: formatNumber(Math.floor(verifiedFraction * 100)),
          })}
          action={
            !check && (
              <TextButton
                label={t('audit.check.action')}
                onPress={() => mutate()}
                isLoading={isPending}
              />
            )
          }
        />
      </RowGroup>
      <ErrorNotice error={error} />
    </>
  );
}
