import { router, type Href } from 'expo-router';
import Plug from 'lucide-react-native/icons/plug';
import { View } from 'react-native';

import { invalidateResources } from '@/api';
import { Button, Text } from '@/components';
import { requestConfirmation, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';

interface IntegrationProps {
  /** The prefix of the integration's translation keys. */
  readonly keyPrefix: 'integrations.sms' | 'integrator';
  /** The screen that takes the credentials. */
  readonly href: Href;
}

export function ConnectAction({ keyPrefix, href }: IntegrationProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3 p-4">
      <Text color="textSecondary">{t(`${keyPrefix}.explanation`)}</Text>
      <Button
        label={t(`${keyPrefix}.connect`)}
        icon={Plug}
        variant="secondary"
        onPress={() => router.navigate(href)}
      />
    </View>
  );
}

interface AccountActionsProps extends IntegrationProps {
  readonly onDisconnect: () => Promise<unknown>;
}

export function AccountActions({ keyPrefix, href, onDisconnect }: AccountActionsProps) {
  const { t } = useTranslation();

  async function disconnectAccount() {
    const isConfirmed = await requestConfirmation({
      title: t(`${keyPrefix}.disconnection.title`),
      message: t(`${keyPrefix}.disconnection.message`),
      confirmLabel: t('integrations.disconnect'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await onDisconnect();
    invalidateResources('integrations');
    showToast(t(`${keyPrefix}.disconnection.done`));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('integrations.replace')}
        variant="secondary"
        size="small"
        className="min-w-[45%] grow"
        onPress={() => router.navigate(href)}
      />
      <Button
        label={t('integrations.disconnect')}
        variant="destructive"
        size="small"
        className="min-w-[45%] grow"
        onPress={disconnectAccount}
      />
    </View>
  );
}
