import FilePlus from 'lucide-react-native/icons/file-plus';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import { useIsOnline, type BankAccount, type BankMovement } from '@/api';
import { Button, Notice, RowGroup, Sheet, Text, ValueRow } from '@/components';
import { openDocument, startFromMovement } from '@/features/documents';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { formatIban } from '../accounts/iban';
import { DocumentTag } from './DocumentTag';
import { isIncoming, toDocumentSource } from './movement';
import { DirectionIcon, formatMovementTitle } from './MovementRow';
import { useExemption } from './queries';

interface MovementSheetProps {
  /** Undefined closes the sheet. */
  readonly movement: BankMovement | undefined;
  readonly accounts: readonly BankAccount[];
  readonly onClose: () => void;
}

export function MovementSheet({ movement, accounts, onClose }: MovementSheetProps) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  return (
    <Sheet
      isOpen={movement !== undefined}
      onClose={onClose}
      title={movement ? formatMovementTitle(movement, t) : ''}
      subtitle={movement && formatLongDate(movement.date)}
      leading={movement && <DirectionIcon movement={movement} size="large" />}>
      {movement && (
        <>
          <MovementDetails
            movement={movement}
            account={accounts.find(({ id }) => id === movement.account_id)}
          />
          <MovementActions movement={movement} onClose={onClose} />
        </>
      )}
    </Sheet>
  );
}

interface MovementDetailsProps {
  readonly movement: BankMovement;
  readonly account: BankAccount | undefined;
}

function MovementDetails({ movement, account }: MovementDetailsProps) {
  const { t } = useTranslation();
  const { formatLongDate, formatMoney } = useFormatter();
  const { balance_after: balance, counterparty_iban: iban, document_due_date: dueDate } = movement;
  const rows = [
    { label: t('bank.movements.dueDate'), value: dueDate && formatLongDate(dueDate) },
    { label: t('bank.filters.account'), value: account && `${account.bank} · ${account.name}` },
    { label: t('bank.movements.balanceAfter'), value: balance && formatMoney(balance) },
    { label: t('bank.accounts.iban'), value: iban && formatIban(iban), isMonospaced: true },
    { label: t('bank.movements.reference'), value: movement.reference, isMonospaced: true },
  ];
  return (
    <>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="title" color={isIncoming(movement) ? 'success' : 'textPrimary'}>
            {formatMoney(movement.amount, { isSigned: true })}
          </Text>
          <DocumentTag movement={movement} />
        </View>
        <Text variant="caption" color="textSecondary" selectable>
          {movement.description}
        </Text>
      </View>
      {movement.warnings.map(({ rule_id: ruleId, warning }) => (
        <Notice key={ruleId} tone="warning" message={warning} />
      ))}
      <RowGroup>
        {rows.map((row) => row.value !== undefined && <ValueRow key={row.label} {...row} />)}
      </RowGroup>
    </>
  );
}

interface MovementActionsProps {
  readonly movement: BankMovement;
  readonly onClose: () => void;
}

function MovementActions({ movement, onClose }: MovementActionsProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const exemption = useExemption(onClose);
  const kind = isIncoming(movement) ? 'invoice' : 'voucher';
  const documentId = movement.document_id;

  if (documentId !== undefined) {
    return (
      <Button
        label={t(`bank.movements.${kind}.open`)}
        icon={FileText}
        onPress={() => {
          onClose();
          openDocument(documentId);
        }}
      />
    );
  }
  if (movement.is_transfer) return null;
  return (
    <View className="gap-2">
      <Button
        label={t(`bank.movements.${kind}.create`)}
        icon={FilePlus}
        requiresConnection
        onPress={() => {
          onClose();
          startFromMovement(toDocumentSource(movement));
        }}
      />
      <Button
        label={t(movement.is_exempt ? 'bank.movements.unexempt' : 'bank.movements.exempt')}
        variant="secondary"
        isLoading={exemption.isPending}
        isDisabled={!isOnline}
        onPress={() =>
          exemption.mutate({ movement_ids: [movement.id], is_exempt: !movement.is_exempt })
        }
      />
    </View>
  );
}
