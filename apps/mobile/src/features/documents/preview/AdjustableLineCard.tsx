import Pencil from 'lucide-react-native/icons/pencil';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { DocumentLine, GramMode } from '@/api';
import {
  BareInput,
  FieldFrame,
  Icon,
  Pressable,
  SegmentedControl,
  Text,
  useDisclosure,
} from '@/components';
import { quantitySchemas } from '@/features/stock';
import { useStringField } from '@/forms';
import { useTranslation } from '@/i18n';

import { getTileClassName, LineCard, useQuantityText } from '../cards/LineCard';
import type { DocumentForm } from '../editor/documentSchema';
import type { LineValues, ValidLine } from '../editor/lineSchema';
import { formatInput, formatQuantityInput } from '../editor/lineValues';
import { updateLine } from '../editor/updateLine';
import { changeQuantity } from '../gold';

const gramModes = ['rate', 'price'] as const satisfies GramMode[];

function applyGramMode(values: LineValues, original: ValidLine): LineValues {
  const quantity =
    quantitySchemas[values.unit].safeParse(values.quantity).data ?? original.quantity;
  const pricing = {
    quantity: original.quantity,
    unitPrice: original.unit_price ?? '0',
    pureRate: original.pure_rate,
  };
  const { unitPrice, pureRate } = changeQuantity(pricing, quantity, values.gram_mode);
  return {
    ...values,
    unit_price: formatInput(unitPrice),
    pure_rate: formatInput(pureRate),
    fixed_amount: values.gram_mode === 'rate' ? original.fixed_amount : '',
  };
}

interface AdjustableLineCardProps {
  readonly form: DocumentForm;
  readonly index: number;
  readonly line: DocumentLine;
  readonly original: ValidLine;
}

/** A line whose Quantity tile becomes an input and opens the choice of gram mode. */
export function AdjustableLineCard({ form, index, line, original }: AdjustableLineCardProps) {
  const { t } = useTranslation();
  const strip = useDisclosure();
  const quantityText = useQuantityText(line);
  const name = `lines.${index}.quantity` as const;
  const { value, error } = useStringField({ control: form.control, name });
  const gramMode = useWatch({ control: form.control, name: `lines.${index}.gram_mode` });
  const label = t('documents.line.quantity');

  function adjustLine(change: Partial<Pick<LineValues, 'quantity' | 'gram_mode'>>) {
    updateLine(form, index, (values) => applyGramMode({ ...values, ...change }, original));
    void form.trigger(name);
  }

  /** Shows whether `2.000` was read as two or as two thousand. */
  function reformatQuantity() {
    const quantity = quantitySchemas[original.unit].safeParse(value).data;
    if (quantity !== undefined) form.setValue(name, formatQuantityInput(quantity, original.unit));
  }

  const caption = (
    <Text variant="caption" color="textSecondary">
      {label}
    </Text>
  );
  const quantityTile = strip.isOpen ? (
    <View className={`w-[30%] ${getTileClassName(true, error !== undefined)}`}>
      {caption}
      <View className="min-h-[22px] flex-row items-center gap-1">
        <BareInput
          aria-label={label}
          autoFocus
          selectTextOnFocus
          inputMode="decimal"
          returnKeyType="done"
          maxLength={16}
          hitSlop={{ top: 24, bottom: 8 }}
          value={value}
          onChangeText={(quantity) => adjustLine({ quantity })}
          onBlur={reformatQuantity}
        />
        <Text color="textSecondary">{t(`stock.unitSymbols.${original.unit}`)}</Text>
      </View>
    </View>
  ) : (
    <Pressable
      aria-label={`${label}: ${quantityText}`}
      onPress={strip.open}
      className={getTileClassName()}>
      <View className="flex-row items-center justify-between gap-1">
        {caption}
        <Icon icon={Pencil} size={13} color="accent" />
      </View>
      <Text weight="medium">{quantityText}</Text>
    </Pressable>
  );

  return (
    <LineCard line={line} quantityTile={quantityTile}>
      {strip.isOpen && (
        <FieldFrame label={t('documents.gramMode.label')} error={error} className="px-4 py-3">
          <SegmentedControl
            accessibilityLabel={t('documents.gramMode.label')}
            options={gramModes.map((mode) => ({
              value: mode,
              label: t(`documents.gramMode.${mode}`),
            }))}
            value={gramMode}
            onChange={(mode) => adjustLine({ gram_mode: mode })}
          />
        </FieldFrame>
      )}
    </LineCard>
  );
}
