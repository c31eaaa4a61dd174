import { api } from '@/api';
import { Sheet, Text } from '@/components';
import { PhoneCodeButton, PhoneCodeFields, usePhoneCode } from '@/features/auth';
import { useTranslation } from '@/i18n';

import { closePrompt } from './prompts';

interface SellerCodeSheetProps {
  readonly isOpen: boolean;
  readonly documentId: string;
  readonly phone: string | undefined;
}

export function SellerCodeSheet({ isOpen, documentId, phone }: SellerCodeSheetProps) {
  const { t } = useTranslation();
  const flow = usePhoneCode({
    purpose: 'e_expense',
    initialPhone: phone,
    submitCode: async (body) => {
      await api.post('/documents/{id}/seller-confirmation', { path: { id: documentId }, body });
      return {};
    },
    onVerified: () => closePrompt(true),
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => closePrompt(false)}
      title={t('documents.sellerCode.title')}>
      <Text color="textSecondary">{t('documents.sellerCode.explanation')}</Text>
      <PhoneCodeFields flow={flow} />
      <PhoneCodeButton flow={flow} verifyLabel={t('documents.sellerCode.confirm')} />
    </Sheet>
  );
}
