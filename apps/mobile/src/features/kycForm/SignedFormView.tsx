import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { FormAnswers, Identity, SignedForm } from '@/api';
import { LabeledValue, Text } from '@/components';
import { getTranslator } from '@/i18n';

import { FormPage } from './FormPage';
import { PrivacyAcknowledgement } from './PrivacyAcknowledgement';

interface SignedFormViewProps {
  readonly form: SignedForm;
  readonly answers: FormAnswers;
  readonly identity: Identity;
  readonly signature: ReactNode;
}

/** A form as it was signed, in the text that is stored with its record. */
export function SignedFormView({ form, answers, identity, signature }: SignedFormViewProps) {
  const { text } = form;
  const { language } = answers;
  const { t } = getTranslator(language);
  const fundsAnswer = text.funds_answers.find(({ value }) => value === answers.source_of_funds);

  return (
    <FormPage text={text} language={language} date={form.signed_at} fields={{ ...form, identity }}>
      <LabeledValue
        label={text.account_question}
        value={answers.acts_for_third_party ? text.third_party_answer : text.own_account_answer}
      />
      {answers.third_party_name !== undefined && (
        <LabeledValue label={t('kycForm.thirdPartyName')} value={answers.third_party_name} />
      )}
      {answers.is_pep !== undefined && (
        <LabeledValue
          label={text.pep_question}
          value={t(answers.is_pep ? 'common.yes' : 'common.no')}
        />
      )}
      {fundsAnswer && <LabeledValue label={text.funds_question} value={fundsAnswer.label} />}
      <PrivacyAcknowledgement text={text} language={language} isChecked />
      <Text variant="caption" color="textSecondary">
        {text.declaration}
      </Text>
      <View className="h-36 rounded-control border border-dashed border-accent">{signature}</View>
      <Text variant="label" color="textTertiary" isMonospaced>
        {t('kycForm.version', { version: answers.form_version })}
      </Text>
    </FormPage>
  );
}
