import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { BankMovement } from '@/api';
import { CheckboxIcon, Icon, IconTile, Pressable, Text } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation, type Translate } from '@/i18n';

import { DocumentTag } from './DocumentTag';
import { canCreateDocument, getCounterpartyName, isIncoming } from './movement';

interface DirectionIconProps {
  readonly movement: BankMovement;
  readonly size?: 'regular' | 'large';
}

export function DirectionIcon({ movement, size }: DirectionIconProps) {
  return isIncoming(movement) ? (
    <IconTile icon={ArrowDownLeft} tone="success" shape="circle" size={size} />
  ) : (
    <IconTile icon={ArrowUpRight} tone="neutral" shape="circle" size={size} />
  );
}

export function formatMovementTitle(movement: BankMovement, t: Translate): string {
  if (movement.is_transfer) return t('bank.movements.betweenAccounts');
  return (
    getCounterpartyName(movement) ??
    t(isIncoming(movement) ? 'bank.movements.incoming' : 'bank.movements.outgoing')
  );
}

function formatSubtitle(movement: BankMovement, t: Translate): string {
  const { channel, note, description } = movement;
  if (movement.counterparty_name === undefined) return description;
  if (channel === undefined) return note ?? description;
  const channelName = t(`bank.movements.channels.${channel}`);
  return note === undefined ? channelName : `${channelName} · ${note}`;
}

interface MovementRowProps {
  readonly movement: BankMovement;
  /** Undefined while the list is not selecting. */
  readonly isSelected: boolean | undefined;
  readonly onPress: () => void;
  readonly onLongPress: () => void;
}

/** Each line divides its own width, so that a long tag does not shorten the name. */
export function MovementRow({ movement, isSelected, ...pressHandlers }: MovementRowProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isSelecting = isSelected !== undefined;
  return (
    <Pressable
      {...pressHandlers}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      isDisabled={isSelecting && !canCreateDocument(movement)}
      className="flex-row items-center gap-3 px-4 py-3">
      <View className="h-10 w-10 items-center justify-center">
        {isSelecting ? (
          <CheckboxIcon isChecked={isSelected} />
        ) : (
          <DirectionIcon movement={movement} />
        )}
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text weight="medium" numberOfLines={2} className="flex-1">
            {formatMovementTitle(movement, t)}
          </Text>
          <Text weight="medium" color={isIncoming(movement) ? 'success' : 'textPrimary'}>
            {formatMoney(movement.amount, { isSigned: true })}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            className="min-w-[42%] flex-1 pt-0.5">
            {formatSubtitle(movement, t)}
          </Text>
          <DocumentTag movement={movement} />
        </View>
        {movement.warnings.map(({ rule_id: ruleId, warning }) => (
          <View key={ruleId} className="mt-0.5 flex-row gap-1.5">
            <Icon icon={TriangleAlert} size={16} color="warning" />
            <Text variant="caption" color="warning" numberOfLines={2} className="flex-1">
              {warning}
            </Text>
          </View>
        ))}
      </View>
    </Pressable>
  );
}
