import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { View } from 'react-native';

import type { MissingItem } from '@/api';
import { Tag } from '@/components';
import { formatMissingItems, RECORD_ITEMS } from '@/features/identity';
import { useTranslation } from '@/i18n';

/** One tag for each item that a record has or lacks. */
export function ItemChecklist({ missing }: { readonly missing: readonly MissingItem[] }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={formatMissingItems(missing, t)}
      className="flex-row flex-wrap gap-1.5">
      {RECORD_ITEMS.map((item) =>
        missing.includes(item) ? (
          <Tag key={item} label={t(`identity.items.${item}`)} icon={CircleDashed} tone="warning" />
        ) : (
          <Tag key={item} label={t(`identity.items.${item}`)} icon={Check} iconTone="success" />
        )
      )}
    </View>
  );
}
