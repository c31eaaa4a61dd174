import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Chip, ChipRow } from '@/components';
import { formatDate, getBusinessDate, getMonthPeriod, getYearPeriod, type Period } from '@/format';
import { useTranslation } from '@/i18n';

import { DateField } from './textFields';
import { createMessage, dateSchema } from './schemas';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';

const periodSchema = z
  .object({ start_date: dateSchema, end_date: dateSchema })
  .refine((period) => period.start_date <= period.end_date, {
    ...createMessage('common.period.reversed'),
    path: ['end_date'],
  });

type PeriodForm = SchemaForm<typeof periodSchema>;

function formatPeriod({ start_date, end_date }: Period) {
  return { start_date: formatDate(start_date), end_date: formatDate(end_date) };
}

function listPresets() {
  return [
    { name: 'today', period: { start_date: getBusinessDate(), end_date: getBusinessDate() } },
    { name: 'thisMonth', period: getMonthPeriod(0) },
    { name: 'lastMonth', period: getMonthPeriod(-1) },
    { name: 'thisYear', period: getYearPeriod(0) },
    { name: 'lastYear', period: getYearPeriod(-1) },
  ] as const;
}

/** Creates the form of `PeriodFields`, set to the current month. */
export function usePeriodForm(): PeriodForm {
  return useSchemaForm(periodSchema, formatPeriod(getMonthPeriod(0)));
}

/** Returns the typed period, or undefined while it is invalid. */
export function useTypedPeriod({ control }: PeriodForm): Period | undefined {
  return periodSchema.safeParse(useWatch({ control })).data;
}

export function PeriodFields({ form }: { readonly form: PeriodForm }) {
  const { t } = useTranslation();
  const typed = useTypedPeriod(form);
  return (
    <View className="gap-2">
      <ChipRow>
        {listPresets().map(({ name, period }) => (
          <Chip
            key={name}
            role="radio"
            label={t(`common.period.presets.${name}`)}
            isSelected={
              period.start_date === typed?.start_date && period.end_date === typed.end_date
            }
            onPress={() => form.reset(formatPeriod(period))}
          />
        ))}
      </ChipRow>
      <View className="flex-row gap-3">
        <DateField
          control={form.control}
          name="start_date"
          label={t('common.period.startDate')}
          className="flex-1"
        />
        <DateField
          control={form.control}
          name="end_date"
          label={t('common.period.endDate')}
          returnKeyType="done"
          className="flex-1"
        />
      </View>
    </View>
  );
}
