import { ApiError, type DocumentListItem } from '@/api';
import { Text } from '@/components';
import { useTranslation } from '@/i18n';

interface FailureTextProps {
  readonly item: DocumentListItem;
  readonly className?: string;
}

/** Says why `item` was not issued, or that the server will retry it. */
export function FailureText({ item, className }: FailureTextProps) {
  const { t, translateError } = useTranslation();

  if (item.retry_deadline !== undefined) {
    return (
      <Text variant="caption" color="warning" className={className}>
        {t('documents.automaticRetry.title')}
      </Text>
    );
  }
  if (item.failure_code === undefined) return null;
  return (
    <Text variant="caption" color="error" className={className}>
      {translateError(new ApiError(item.failure_code))}
    </Text>
  );
}
