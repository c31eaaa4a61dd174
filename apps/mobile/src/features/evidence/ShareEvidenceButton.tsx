import Share from 'lucide-react-native/icons/share';

import { Button, ErrorNotice } from '@/components';
import { useTranslation } from '@/i18n';

import { useSharePdf } from './useSharePdf';

export function ShareEvidenceButton({ verificationId }: { readonly verificationId: string }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSharePdf('evidence', verificationId);
  return (
    <>
      <ErrorNotice error={error} />
      <Button
        label={t('evidence.share')}
        icon={Share}
        onPress={() => mutate()}
        isLoading={isPending}
        requiresConnection
      />
    </>
  );
}
