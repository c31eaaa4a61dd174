import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { KycFormText, Language, VerificationFields } from '@/api';
import { Divider, LabeledValue, Text } from '@/components';
import { formatFullName, listFieldValues } from '@/features/identity';
import { formatDate, formatPhone, type DateSource } from '@/format';
import { getTranslator } from '@/i18n';
import { ThemeScope } from '@/theme';

interface FormPageProps extends PropsWithChildren {
  readonly text: KycFormText;
  readonly language: Language;
  readonly date: DateSource;
  readonly fields: Pick<VerificationFields, 'identity' | 'address' | 'occupation' | 'phone'>;
}

/** The form's heading and the customer's details. It stays light, because the ink is dark. */
export function FormPage({ text, language, date, fields, children }: FormPageProps) {
  const translator = getTranslator(language);
  const { t } = translator;
  const { identity, address, occupation, phone } = fields;
  const gridValues = [
    { label: t('identity.fullName'), value: formatFullName(identity) },
    ...listFieldValues(
      identity,
      ['national_id', 'nationality', 'birth_date', 'birthplace', 'doc_no'],
      translator
    ),
    ...(occupation ? [{ label: t('identity.items.occupation'), value: occupation }] : []),
    ...(phone
      ? [{ label: t('identity.items.phone'), value: formatPhone(phone), isMonospaced: true }]
      : []),
  ];

  return (
    <ThemeScope scheme="light">
      <View className="gap-3 rounded-control border border-border bg-surface p-4">
        <View className="flex-row items-center gap-3">
          <Text role="heading" variant="subheading" className="flex-1">
            {text.organisation_name}
          </Text>
          <Text variant="caption" color="textSecondary" isMonospaced>
            {formatDate(date)}
          </Text>
        </View>
        <Divider />
        <View className="flex-row flex-wrap gap-y-2">
          {gridValues.map((gridValue) => (
            <LabeledValue
              key={gridValue.label}
              {...gridValue}
              className="min-w-[50%] max-w-full pr-2"
            />
          ))}
          {address !== undefined && (
            <LabeledValue label={t('identity.items.address')} value={address} className="w-full" />
          )}
        </View>
        <Divider />
        {children}
      </View>
    </ThemeScope>
  );
}
