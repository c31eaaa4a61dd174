import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';

import { useIsOnline } from '@/api';
import { Icon, Row, Spinner } from '@/components';
import { useTranslation } from '@/i18n';

import { useSharePdf, type PdfKind } from './useSharePdf';

interface SharePdfRowProps {
  readonly kind: PdfKind;
  readonly verificationId: string;
  readonly icon: LucideIcon;
  readonly title: string;
  readonly subtitle: string;
}

export function SharePdfRow({ kind, verificationId, subtitle, ...rowProps }: SharePdfRowProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutateAsync, isPending } = useSharePdf(kind, verificationId);
  return (
    <Row
      {...rowProps}
      subtitle={isOnline ? subtitle : t('common.needsConnection')}
      trailing={isPending ? <Spinner /> : <Icon icon={Share} size={18} color="accent" />}
      isDisabled={isPending || !isOnline}
      onPress={() => mutateAsync()}
    />
  );
}
