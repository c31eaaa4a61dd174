import { router, type Href } from 'expo-router';

import type { AuditEvent } from '@/api';
import { NavigationRow, Row } from '@/components';
import { formatTime } from '@/format';
import { useTranslation } from '@/i18n';

import { categoryTiles } from './categories';

/** An action's name starts with the kind of its subject. */
function findSubjectHref({ action, category, subject_id: id }: AuditEvent): Href | undefined {
  if (category === 'deletion') return undefined;
  if (/^(verification|screening|evidence|personal_data)_/.test(action))
    return `/verifications/${id}`;
  if (/^(contact|customer_transaction)_/.test(action)) return `/contacts/${id}`;
  return /^(document|cash_limit)_/.test(action) ? `/documents/${id}` : undefined;
}

interface EventRowProps {
  readonly event: AuditEvent;
  readonly canOpenSubject: boolean;
}

export function EventRow({ event, canOpenSubject }: EventRowProps) {
  const { t } = useTranslation();
  const href = canOpenSubject ? findSubjectHref(event) : undefined;
  const rowProps = {
    ...categoryTiles[event.category],
    title: t(`audit.actions.${event.action}`),
    subtitle: [
      formatTime(event.occurred_at),
      event.user_name ?? t('audit.automatic'),
      event.branch_name,
    ]
      .filter(Boolean)
      .join(' · '),
  };
  return href ? (
    <NavigationRow {...rowProps} onPress={() => router.navigate(href)} />
  ) : (
    <Row {...rowProps} />
  );
}
