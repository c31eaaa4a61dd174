import { ApiError, type Document, type ErrorCode } from '@/api';
import { Notice } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { getDisplayStatus } from '../status';

/** Explains a status that needs attention, with the integrator's own reason where it gave one. */
export function StatusNotice({ record }: { readonly record: Document }) {
  const { t, translateError } = useTranslation();
  const { formatDateTime } = useFormatter();
  const status = getDisplayStatus(record);

  function describeFailure(code: ErrorCode): string {
    const message = translateError(new ApiError(code));
    return code === 'integrator_credentials_rejected'
      ? `${message} ${t('documents.notices.replaceKey')}`
      : message;
  }

  function appendReason(message: string): string {
    const reason = record.integrator_message;
    return reason === undefined
      ? message
      : `${message}\n${t('documents.notices.integratorReason', { reason })}`;
  }

  if (record.send_state === 'unknown') {
    return (
      <>
        {/* Any other cause, such as a rejected access key, needs a manager's action. */}
        {record.failure_code && record.failure_code !== 'integrator_unreachable' && (
          <Notice tone="error" message={describeFailure(record.failure_code)} />
        )}
        <Notice
          tone="warning"
          title={t('documents.notices.unknownTitle')}
          message={t('documents.notices.unknown')}
        />
      </>
    );
  }
  if (record.retry_deadline !== undefined) {
    return (
      <Notice
        tone="warning"
        title={t('documents.automaticRetry.title')}
        message={t('documents.automaticRetry.message', {
          time: formatDateTime(record.retry_deadline),
        })}
      />
    );
  }
  if (record.failure_code) {
    return (
      <Notice
        tone="error"
        title={t('documents.notices.failedTitle')}
        message={appendReason(describeFailure(record.failure_code))}
      />
    );
  }
  if (record.cancelled_at !== undefined) {
    return (
      <Notice
        tone="warning"
        title={t('documents.notices.cancelledTitle', { time: formatDateTime(record.cancelled_at) })}
        message={appendReason(
          record.cancellation_reason ?? t('documents.notices.cancelledElsewhere')
        )}
      />
    );
  }
  return (
    status === 'undelivered' && (
      <Notice tone="error" message={appendReason(t('documents.notices.undelivered'))} />
    )
  );
}
