import { Notice } from '@/components';
import { useTranslation } from '@/i18n';
import { useIsManager } from '@/session';

export function ExpiredCardNotice() {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <Notice
      tone={isManager ? 'warning' : 'error'}
      title={t('wizard.expired.title')}
      message={t(isManager ? 'wizard.expired.managerMessage' : 'wizard.expired.staffMessage')}
    />
  );
}
