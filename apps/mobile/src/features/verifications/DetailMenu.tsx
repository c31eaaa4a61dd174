import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { api, type Verification } from '@/api';
import { ActionSheet, IconButton, useDisclosure, type SheetAction } from '@/components';
import { formatFullName } from '@/features/identity';
import { requestConfirmation, showToast } from '@/feedback';
import { useTranslation } from '@/i18n';
import { useLeaveScreen } from '@/navigation';
import { useIsManager } from '@/session';

import { invalidateVerificationLists } from './queries';
import { openVerificationEditor } from './routes';

/** The actions of an unsealed record. */
export function DetailMenu({ verification }: { readonly verification: Verification }) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const sheet = useDisclosure();
  const { id, version, fields } = verification;
  const leaveScreen = useLeaveScreen();

  async function deleteRecord() {
    const isConfirmed = await requestConfirmation({
      title: t('verifications.deletion.title'),
      message: t('verifications.deletion.message'),
      confirmLabel: t('common.delete'),
      kind: 'destructive',
    });
    if (!isConfirmed) return;
    await api.delete('/verifications/{id}', { path: { id }, query: { expected_version: version } });
    invalidateVerificationLists();
    showToast(t('verifications.deletion.done'));
    leaveScreen();
  }

  const editAction: SheetAction = {
    label: t('common.edit'),
    icon: Pencil,
    requiresConnection: true,
    onPress: () => openVerificationEditor(id),
  };
  const deleteAction: SheetAction = {
    label: t('verifications.deletion.action'),
    icon: Trash,
    isDestructive: true,
    requiresConnection: true,
    onPress: deleteRecord,
  };

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        onPress={sheet.open}
        className="-mr-2.5"
      />
      <ActionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={formatFullName(fields.identity)}
        actions={isManager ? [editAction, deleteAction] : [editAction]}
      />
    </>
  );
}
