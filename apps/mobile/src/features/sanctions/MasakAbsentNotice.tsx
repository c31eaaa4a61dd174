import type { ScreenedList } from '@/api';
import { Notice } from '@/components';
import { useTranslation } from '@/i18n';

export function hasMasakList(lists: readonly ScreenedList[]): boolean {
  return lists.some(({ list }) => list === 'masak');
}

export function MasakAbsentNotice({ lists }: { readonly lists: readonly ScreenedList[] }) {
  const { t } = useTranslation();
  if (hasMasakList(lists)) return null;
  return <Notice tone="warning" message={t('sanctions.result.masakAbsent')} />;
}
