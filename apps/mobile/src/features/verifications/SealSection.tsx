import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { Verification } from '@/api';
import { Button, Icon, IconTile, Pressable, RowGroup, Text } from '@/components';
import { formatMissingItems } from '@/features/identity';
import { useTranslation } from '@/i18n';
import { durationsMs } from '@/theme';

import { ItemChecklist } from './ItemChecklist';
import { openVerificationEditor } from './routes';
import { SealCheckRows } from './SealCheckView';
import { statusTiles } from './status';

export function SealSection({
  verification: { id, status, missing },
}: {
  readonly verification: Verification;
}) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(true);
  const [initialStatus] = useState(status);

  const unsealedContent = (
    <View className="gap-3 px-4 py-3">
      <ItemChecklist missing={missing} />
      {missing.map((item) => (
        <Button
          key={item}
          label={t(`verifications.completion.${item}`)}
          icon={Plus}
          variant="dashed"
          size="small"
          onPress={() => openVerificationEditor(id, item)}
        />
      ))}
    </View>
  );

  return (
    <RowGroup>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 px-4 py-3">
        <Animated.View
          key={status}
          entering={status === initialStatus ? undefined : ZoomIn.duration(durationsMs.regular)}>
          <IconTile {...statusTiles[status]} />
        </Animated.View>
        <View className="flex-1">
          <Text weight="medium">{t(`verifications.seal.titles.${status}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {formatMissingItems(missing, t)}
          </Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />
      </Pressable>
      {isExpanded && (status === 'sealed' ? <SealCheckRows id={id} /> : unsealedContent)}
    </RowGroup>
  );
}
