import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components';
import { TextField, useStringField, type SchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';

import { parsePurity, type productSchema } from './schema';
import { useStockFormatter } from './useStockFormatter';

const goldKarats = [
  { karat: 24, purity: '0.995' },
  { karat: 22, purity: '0.916' },
  { karat: 21, purity: '0.875' },
  { karat: 18, purity: '0.75' },
  { karat: 14, purity: '0.585' },
  { karat: 8, purity: '0.333' },
];

export function PurityField({ control }: Pick<SchemaForm<typeof productSchema>, 'control'>) {
  const { t } = useTranslation();
  const { formatFineness } = useStockFormatter();
  const { value, setValue } = useStringField({ control, name: 'purity' });
  const metal = useWatch({ control, name: 'metal' });

  function formatText(text: string): string {
    const purity = parsePurity(text);
    return purity === undefined ? text : formatFineness(purity);
  }

  return (
    <View className="gap-2">
      <TextField
        control={control}
        name="purity"
        label={t('stock.fields.purity')}
        suffix={t('stock.fields.puritySuffix')}
        inputMode="decimal"
        returnKeyType="done"
        maxLength={10}
        isMonospaced
        selectTextOnFocus
        formatText={formatText}
      />
      {metal === 'gold' && (
        <ChipRow>
          {goldKarats.map(({ karat, purity }) => (
            <Chip
              key={karat}
              role="radio"
              label={t('stock.karat', { karat })}
              isSelected={value === formatFineness(purity)}
              onPress={() => setValue(formatFineness(purity))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
