import Undo2 from 'lucide-react-native/icons/undo-2';

import type { AccountEntry } from '@/api';
import { IconTile, Row, Tag, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { entryIcons, getEntryTitle } from './accountEntries';
import { describeBalance } from './balance';

interface AccountEntryRowProps {
  readonly entry: AccountEntry;
  readonly onPress: () => void;
}

export function AccountEntryRow({ entry, onPress }: AccountEntryRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { amount, side } = describeBalance(entry.amount);
  const method = entry.payment_method && t(`contacts.paymentMethods.${entry.payment_method}`);
  const isCollected = entry.kind === 'collection' && !entry.is_reversal && !entry.is_reversed;

  return (
    <Row
      leading={
        <IconTile
          icon={entry.is_reversal ? Undo2 : entryIcons[entry.kind]}
          tone={isCollected ? 'success' : 'neutral'}
          shape="circle"
        />
      }
      title={getEntryTitle(entry, t)}
      subtitle={[method ?? entry.document_number, entry.note].filter(Boolean).join(' · ')}
      titleTrailing={<Text weight="medium">{formatMoney(amount)}</Text>}
      subtitleTrailing={
        entry.is_reversed ? (
          <Tag label={t('contacts.account.reversed')} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {t(side === 'debtor' ? 'contacts.account.debit' : 'contacts.account.credit')}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
