import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { KmtsQuery } from '@/api';
import { GradientCard, Notice, RowGroup, Tag, Text, ValueRow } from '@/components';
import { useFormatter } from '@/format';
import { useTranslation } from '@/i18n';
import { ThemeScope } from '@/theme';

export function ActivationTag({ isActivated }: { readonly isActivated: boolean }) {
  const { t } = useTranslation();
  return isActivated ? (
    <Tag label={t('kmts.active')} tone="success" icon={CircleCheck} />
  ) : (
    <Tag label={t('kmts.inactive')} tone="warning" icon={TriangleAlert} />
  );
}

export function LabelResult({ label }: { readonly label: KmtsQuery }) {
  const { t, language } = useTranslation();
  const { formatGrams, formatDateTime } = useFormatter();
  const weight = formatGrams(label.weight_g);
  // The registry gives the purity as text, such as "995.0".
  const purity = language === 'tr' ? label.purity.replace('.', ',') : label.purity;
  return (
    <>
      <GradientCard material="gold" className="gap-10 px-5">
        <View className="flex-row items-center gap-3">
          <Text weight="medium" className="flex-1">
            {label.refinery}
          </Text>
          <ThemeScope scheme="dark">
            <ActivationTag isActivated={label.activated} />
          </ThemeScope>
        </View>
        <View>
          <Text variant="display">{weight}</Text>
          <View className="flex-row gap-3">
            <Text className="flex-1">{label.product}</Text>
            <Text isMonospaced>{purity}</Text>
          </View>
        </View>
      </GradientCard>
      {!label.activated && <Notice tone="warning" message={t('kmts.inactiveAdvice')} />}
      <RowGroup>
        <ValueRow label={t('kmts.product')} value={label.product} />
        <ValueRow label={t('kmts.purity')} value={purity} />
        <ValueRow label={t('kmts.weight')} value={weight} />
        <ValueRow label={t('kmts.refinery')} value={label.refinery} />
        <ValueRow
          label={t('kmts.activation')}
          value={t(label.activated ? 'kmts.active' : 'kmts.inactive')}
        />
        <ValueRow label={t('kmts.code')} value={label.code} isMonospaced />
        <ValueRow label={t('kmts.queriedAt')} value={formatDateTime(label.queried_at)} />
      </RowGroup>
      <Notice message={t('kmts.compareAdvice')} />
    </>
  );
}
