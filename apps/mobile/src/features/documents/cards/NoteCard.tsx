import { Card, LabeledValue } from '@/components';
import { useTranslation } from '@/i18n';

export function NoteCard({ note }: { readonly note: string | undefined }) {
  const { t } = useTranslation();
  if (note === undefined) return null;
  return (
    <Card>
      <LabeledValue label={t('documents.note')} value={note} />
    </Card>
  );
}
