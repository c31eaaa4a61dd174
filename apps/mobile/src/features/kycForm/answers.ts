import type { FormAnswers, SourceOfFunds } from '@/api';

/** What the customer has entered so far. */
export interface AnswerValues {
  readonly account: 'own' | 'third_party';
  readonly thirdPartyName: string;
  readonly politicalExposure?: 'yes' | 'no';
  readonly sourceOfFunds?: SourceOfFunds;
  readonly isNoticeAcknowledged: boolean;
}

export const initialAnswerValues: AnswerValues = {
  account: 'own',
  thirdPartyName: '',
  isNoticeAcknowledged: false,
};

export function listUnanswered(
  values: AnswerValues,
  asksRiskQuestions: boolean
): (keyof AnswerValues)[] {
  const unanswered: (keyof AnswerValues)[] = [];
  if (values.account === 'third_party' && values.thirdPartyName.trim() === '')
    unanswered.push('thirdPartyName');
  if (asksRiskQuestions && !values.politicalExposure) unanswered.push('politicalExposure');
  if (asksRiskQuestions && !values.sourceOfFunds) unanswered.push('sourceOfFunds');
  if (!values.isNoticeAcknowledged) unanswered.push('isNoticeAcknowledged');
  return unanswered;
}

export function toFormAnswers(
  values: AnswerValues
): Omit<FormAnswers, 'form_version' | 'language' | 'signature_hash'> {
  const actsForThirdParty = values.account === 'third_party';
  return {
    acts_for_third_party: actsForThirdParty,
    third_party_name: actsForThirdParty ? values.thirdPartyName.trim() : undefined,
    is_pep: values.politicalExposure && values.politicalExposure === 'yes',
    source_of_funds: values.sourceOfFunds,
  };
}
