import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { api, invalidateResources, type Device } from '@/api';
import { IconButton, Notice, PagedList, Row, StackScreen, Tag } from '@/components';
import { requestConfirmation, showToast } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { useDevices } from './queries';

export function DeviceListScreen() {
  const { t } = useTranslation();
  const query = useDevices();
  return (
    <StackScreen title={t('team.devices')} layout="fill">
      <PagedList
        query={query}
        items={query.data}
        header={query.data && <Notice message={t('team.device.explanation')} />}
        renderRow={(device) => <DeviceRow device={device} />}
        emptyState={{
          icon: Smartphone,
          title: t('team.device.emptyTitle'),
          message: t('team.device.emptyMessage'),
        }}
      />
    </StackScreen>
  );
}

function DeviceRow({ device }: { readonly device: Device }) {
  const { t } = useTranslation();
  const { formatDateTime, formatShortDateTime } = useFormatter();
  const names = { user: device.user_name, device: device.device_name || t('team.device.unnamed') };

  async function revokeDevice() {
    const isConfirmed = await requestConfirmation({
      title: t('team.device.revocation.title'),
      message: t('team.device.revocation.message', {
        ...names,
        time: formatDateTime(device.signed_in_at),
      }),
      confirmLabel: t('team.device.revocation.confirm'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.delete('/devices/{id}', { path: { id: device.id } });
    invalidateResources('devices');
    showToast(t('team.device.revocation.done'));
  }

  return (
    <Row
      icon={Smartphone}
      tone={device.is_current ? 'success' : 'neutral'}
      title={names.user}
      subtitle={`${names.device}\n${t('team.device.lastSeen', { time: formatShortDateTime(device.last_seen_at) })}`}
      trailing={device.is_current && <Tag label={t('team.device.current')} tone="success" />}
      action={
        !device.is_current && (
          <IconButton
            icon={LogOut}
            variant="subtle"
            label={t('team.device.revocation.action', names)}
            onPress={revokeDevice}
            className="-mr-1.5"
          />
        )
      }
    />
  );
}
