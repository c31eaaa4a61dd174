import Trash from 'lucide-react-native/icons/trash';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { api, type BankAccount, type BankQrCode } from '@/api';
import { Card, IconButton, Notice, Text } from '@/components';
import { requestConfirmation } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation, type TranslationKey } from '@/i18n';
import { useIsManager } from '@/session';
import { ThemeScope } from '@/theme';

import { formatIban } from './iban';
import { invalidateBankData } from './queries';

const MAX_CODE_SIZE = 240;
const SCREEN_HEIGHT_FRACTION = 0.28;

interface QrCodeCardProps {
  readonly account: BankAccount;
  /** A bank-issued code. Without one, the card encodes the bare IBAN. */
  readonly code: BankQrCode | undefined;
}

export function getCodeLabelKey(code: BankQrCode | undefined): TranslationKey {
  return code ? 'bank.qr.bankCode' : 'bank.qr.ibanCode';
}

export function QrCodeCard({ account, code }: QrCodeCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { height: screenHeight } = useWindowDimensions();
  const isManager = useIsManager();

  async function removeCode({ id }: BankQrCode) {
    const isConfirmed = await requestConfirmation({
      kind: 'destructive',
      title: t('bank.qr.removal.title'),
      message: t('bank.qr.removal.message'),
      confirmLabel: t('common.remove'),
    });
    if (!isConfirmed) return;
    await api.delete('/bank-accounts/{id}/qr-codes/{code_id}', {
      path: { id: account.id, code_id: id },
    });
    invalidateBankData();
  }

  return (
    <Card className="grow">
      <View>
        <Text role="heading" variant="heading" className="px-7 text-center">
          {account.name}
        </Text>
        <Text color="textSecondary" className="text-center">
          {account.holder_name} · {account.bank}
        </Text>
      </View>
      {/* Scanners need dark modules and a light margin in both colour schemes. */}
      <View accessible role="img" aria-label={t(getCodeLabelKey(code))} className="self-center">
        <ThemeScope scheme="light" className="rounded-group border border-border bg-surface p-6">
          <QRCode
            value={code?.payload ?? account.iban}
            size={Math.min(MAX_CODE_SIZE, screenHeight * SCREEN_HEIGHT_FRACTION)}
          />
        </ThemeScope>
      </View>
      <Text variant="caption" weight="medium" isMonospaced selectable className="text-center">
        {formatIban(account.iban)}
      </Text>
      {code?.warnings.map((warning) => (
        <Notice
          key={warning}
          tone="warning"
          message={t(`bank.qr.warnings.${warning}`, { amount: formatMoney(code.amount ?? 0) })}
        />
      ))}
      {code && isManager && (
        <IconButton
          icon={Trash}
          variant="subtle"
          label={t('bank.qr.removal.action')}
          onPress={() => removeCode(code)}
          className="absolute right-1 top-2"
        />
      )}
    </Card>
  );
}
