import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { KycForm, Language } from '@/api';
import { Chip, FieldFrame, Input, SegmentedControl, Text } from '@/components';
import { getTranslator } from '@/i18n';

import type { AnswerValues } from './answers';
import { PrivacyAcknowledgement } from './PrivacyAcknowledgement';

interface FormQuestionsProps {
  readonly form: KycForm;
  readonly language: Language;
  readonly values: AnswerValues;
  /** The questions to mark as required. */
  readonly unanswered: readonly (keyof AnswerValues)[];
  readonly onChange: (values: AnswerValues) => void;
}

export function FormQuestions({
  form,
  language,
  values,
  unanswered,
  onChange,
}: FormQuestionsProps) {
  const { t } = getTranslator(language);
  const text = form[language];
  const getError = (name: keyof AnswerValues) =>
    unanswered.includes(name) ? t('common.validation.required') : undefined;

  return (
    <>
      <Question label={text.account_question}>
        <SegmentedControl
          accessibilityLabel={text.account_question}
          options={[
            { value: 'own', label: text.own_account_answer },
            { value: 'third_party', label: text.third_party_answer },
          ]}
          value={values.account}
          onChange={(account) => onChange({ ...values, account })}
        />
      </Question>
      {values.account === 'third_party' && (
        <Input
          label={t('kycForm.thirdPartyName')}
          autoCapitalize="words"
          maxLength={200}
          returnKeyType="done"
          value={values.thirdPartyName}
          error={getError('thirdPartyName')}
          onChangeText={(thirdPartyName) => onChange({ ...values, thirdPartyName })}
        />
      )}
      {form.asks_risk_questions && (
        <>
          <Question label={text.pep_question} error={getError('politicalExposure')}>
            <SegmentedControl
              accessibilityLabel={text.pep_question}
              options={[
                { value: 'no', label: t('common.no') },
                { value: 'yes', label: t('common.yes') },
              ]}
              value={values.politicalExposure}
              onChange={(politicalExposure) => onChange({ ...values, politicalExposure })}
            />
          </Question>
          <Question label={text.funds_question} error={getError('sourceOfFunds')}>
            <View
              role="radiogroup"
              aria-label={text.funds_question}
              className="-my-1 flex-row flex-wrap gap-x-2">
              {text.funds_answers.map(({ value, label }) => (
                <Chip
                  key={value}
                  role="radio"
                  label={label}
                  isSelected={value === values.sourceOfFunds}
                  onPress={() => onChange({ ...values, sourceOfFunds: value })}
                />
              ))}
            </View>
          </Question>
        </>
      )}
      <FieldFrame
        label={text.privacy_acknowledgement}
        isLabelHidden
        error={getError('isNoticeAcknowledged')}>
        <PrivacyAcknowledgement
          text={text}
          language={language}
          isChecked={values.isNoticeAcknowledged}
          onChange={(isNoticeAcknowledged) => onChange({ ...values, isNoticeAcknowledged })}
        />
      </FieldFrame>
    </>
  );
}

function Question({
  label,
  error,
  children,
}: PropsWithChildren<{ readonly label: string; readonly error?: string }>) {
  return (
    <FieldFrame label={label} isLabelHidden error={error}>
      <Text>{label}</Text>
      {children}
    </FieldFrame>
  );
}
