import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import type { DocumentListItem } from '@/api';
import { Icon, Pressable, Text } from '@/components';
import { copyText } from '@/feedback';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';

import { FailureText } from '../cards/FailureText';
import { StatusTag } from '../cards/StatusTag';
import { openDocument, openDraft } from '../navigation';
import { getDisplayStatus } from '../status';

export function DocumentRow({ item }: { readonly item: DocumentListItem }) {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const { id, number, series_kind: kind } = item;
  const typeName = t(kind ? `series.kinds.${kind}` : `documents.types.${item.doc_type}.name`);

  return (
    <View>
      <Pressable
        onPress={() => (getDisplayStatus(item) === 'draft' ? openDraft(id) : openDocument(id))}
        className={`gap-0.5 px-4 pt-3 ${number === undefined ? 'pb-3' : 'pb-8'}`}>
        <View className="flex-row gap-3">
          <View className="flex-1 gap-0.5">
            <Text weight="medium">{item.party_name}</Text>
            <Text variant="caption" color="textSecondary">
              {typeName} · {formatTime(item.edited_at)}
            </Text>
          </View>
          <View className="items-end gap-0.5">
            {item.doc_type !== 'dispatch' && (
              <Text
                weight="medium"
                color={item.status === 'cancelled' ? 'textTertiary' : 'textPrimary'}>
                {formatMoney(item.total_amount)}
              </Text>
            )}
            <StatusTag state={item} />
          </View>
        </View>
        <FailureText item={item} />
      </Pressable>
      {number !== undefined && (
        // A sibling above the row's bottom padding, because screen readers cannot reach a nested button.
        <Pressable
          aria-label={t('documents.copyNumber', { number })}
          onPress={() => copyText(number)}
          className="absolute bottom-0 left-0 h-11 flex-row items-center gap-1.5 px-4">
          <Text variant="caption" color="accent" isMonospaced>
            {number}
          </Text>
          <Icon icon={Copy} size={13} color="accent" />
        </Pressable>
      )}
    </View>
  );
}
