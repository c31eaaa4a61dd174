import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';

import { Row, RowGroup, Tag } from '@/components';
import { useTranslation } from '@/i18n';

interface IntegrationCardProps extends PropsWithChildren {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly subtitle: string;
  readonly isConnected: boolean;
}

/** A group of rows under the name and status of one outside service. */
export function IntegrationCard({ isConnected, children, ...rowProps }: IntegrationCardProps) {
  const { t } = useTranslation();
  const status = isConnected ? (
    <Tag label={t('integrations.connected')} tone="success" icon={Check} />
  ) : (
    <Tag label={t('integrations.notConnected')} tone="neutral" />
  );
  return (
    <RowGroup>
      <Row {...rowProps} tone="accent" trailing={status} />
      {children}
    </RowGroup>
  );
}
