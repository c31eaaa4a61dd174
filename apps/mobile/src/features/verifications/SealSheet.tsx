import { View } from 'react-native';

import { Button, IconTile, Notice, RowGroup, Sheet } from '@/components';
import { ChipCheckRow } from '@/features/chip';
import { ShareEvidenceButton } from '@/features/evidence';
import { formatFullName, formatMissingItems } from '@/features/identity';
import { useTranslation } from '@/i18n';

import { ItemChecklist } from './ItemChecklist';
import type { ListRow } from './listRows';
import { openVerification, openVerificationEditor } from './routes';
import { SealCheckView } from './SealCheckView';
import { statusTiles } from './status';

interface SealSheetProps {
  /** The sheet is open while this is defined. */
  readonly row: ListRow | undefined;
  readonly onClose: () => void;
}

/** Shows who sealed a record and whether the seal holds, or what an unsealed record lacks. */
export function SealSheet({ row, onClose }: SealSheetProps) {
  const { t } = useTranslation();
  if (!row) return <Sheet isOpen={false} onClose={onClose} title="" />;

  const { id, status, missing } = row;
  const chipCheck = row.chip_outcome && <ChipCheckRow outcome={row.chip_outcome} />;

  function openRecord() {
    onClose();
    openVerification(id);
  }

  function completeRecord() {
    onClose();
    openVerificationEditor(id, missing[0]);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`verifications.seal.titles.${status}`)}
      subtitle={formatFullName(row)}
      leading={<IconTile {...statusTiles[status]} size="large" />}>
      {status === 'sealed' ? (
        <>
          <SealCheckView id={id} extraCheck={chipCheck} />
          <ShareEvidenceButton verificationId={id} />
        </>
      ) : (
        <>
          <Notice
            tone={missing.length > 0 ? 'warning' : 'success'}
            title={formatMissingItems(missing, t)}
            message={t(`verifications.seal.hints.${status}`)}
          />
          <ItemChecklist missing={missing} />
          {chipCheck && <RowGroup>{chipCheck}</RowGroup>}
          <View className="gap-2">
            {status === 'draft' && (
              <Button
                label={t('verifications.completeRecord')}
                onPress={completeRecord}
                requiresConnection
              />
            )}
            <Button
              label={t('verifications.openRecord')}
              variant={status === 'draft' ? 'secondary' : 'primary'}
              onPress={openRecord}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
