import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { Button, Chip, Sheet, useDisclosure } from '@/components';
import { formatDate, type Period } from '@/format';
import { PeriodFields, usePeriodForm, useSubmit } from '@/forms';
import { useTranslation } from '@/i18n';

interface PeriodChipProps {
  /** Undefined selects all dates. */
  readonly period: Period | undefined;
  readonly onChange: (period: Period | undefined) => void;
}

export function PeriodChip({ period, onChange }: PeriodChipProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const form = usePeriodForm();
  const { submit } = useSubmit(form, applyPeriod);
  const label = t('audit.filters.date');
  const periodLabel = period && `${formatDate(period.start_date)} – ${formatDate(period.end_date)}`;

  function applyPeriod(newPeriod: Period | undefined) {
    sheet.close();
    onChange(newPeriod);
  }

  return (
    <>
      <Chip
        label={periodLabel ?? label}
        accessibilityLabel={`${label}: ${periodLabel ?? t('common.all')}`}
        isSelected={period !== undefined}
        trailingIcon={ChevronDown}
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={label}>
        <PeriodFields form={form} />
        <View className="gap-2">
          <Button label={t('audit.filters.apply')} onPress={submit} />
          <Button
            label={t('audit.filters.allDates')}
            variant="plain"
            onPress={() => applyPeriod(undefined)}
          />
        </View>
      </Sheet>
    </>
  );
}
