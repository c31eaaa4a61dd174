import Copy from 'lucide-react-native/icons/copy';

import { Icon, ValueRow } from '@/components';
import { copyText } from '@/feedback';
import { useTranslation } from '@/i18n';

export function ServerAddressRow({ address }: { readonly address: string }) {
  const { t } = useTranslation();
  return (
    <ValueRow
      label={t('integrations.sms.serverAddress')}
      value={address}
      isMonospaced
      trailing={<Icon icon={Copy} size={16} color="accent" />}
      onPress={() => copyText(address)}
    />
  );
}
