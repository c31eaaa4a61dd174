import { api, type ApiError, type ApiErrorCode, type IssueRequest } from '@/api';
import { confirmCashLimit, offerVerification } from '@/features/compliance';
import { confirmRuleWarnings } from '@/features/rules';

import { showPrompt } from './prompts';

export type Confirmations = Omit<IssueRequest, 'expected_version'>;

/** Asks the user for what the server is missing. Returns the fields to repeat the request with, or null to stop. */
type Resolver = (error: ApiError, documentId: string) => Promise<Confirmations | null>;

export const resolvers: Partial<Record<ApiErrorCode, Resolver>> = {
  cash_limit_exceeded: confirmCashLimit,
  identification_required: offerVerification,
  reference_rate_required: async ({ params }) => {
    const metal = params.metal === 'silver' ? 'silver' : 'gold';
    return (await showPrompt({ kind: 'referenceRate', metal })) ? {} : null;
  },
  rule_warning_unacknowledged: confirmRuleWarnings,
  seller_confirmation_required: async (_error, documentId) => {
    const { party } = await api.get('/documents/{id}', { path: { id: documentId } });
    return (await showPrompt({ kind: 'sellerCode', documentId, phone: party.phone })) ? {} : null;
  },
};
