import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';

import { useQueuedCount } from '@/api';
import { Button } from '@/components';
import { requestConfirmation, showErrorToast } from '@/feedback';
import { useTranslation } from '@/i18n';
import { signOut } from '@/session';

export function SignOutButton() {
  const { t } = useTranslation();
  const queuedCount = useQueuedCount();
  const signOutMutation = useMutation({ mutationFn: signOut, onError: showErrorToast });

  async function confirmSignOut() {
    const hasQueue = queuedCount > 0;
    const isConfirmed = await requestConfirmation({
      title: t('menu.signOut.title'),
      message: hasQueue
        ? t('menu.signOut.queueMessage', { count: queuedCount })
        : t('menu.signOut.message'),
      confirmLabel: t('menu.signOut.action'),
      kind: hasQueue ? 'warning' : undefined,
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return (
    <Button
      label={t('menu.signOut.action')}
      icon={LogOut}
      variant="secondary"
      isLoading={signOutMutation.isPending}
      onPress={confirmSignOut}
    />
  );
}
