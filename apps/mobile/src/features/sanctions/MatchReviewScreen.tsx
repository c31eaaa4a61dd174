import { useLocalSearchParams } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import type { Screening, Verification } from '@/api';
import { EmptyState, Notice, QueryFallback, StackScreen } from '@/components';
import { useVerification } from '@/features/verifications';
import { showToast } from '@/feedback';
import { FormScreen, SegmentedField, TextField, useSchemaForm } from '@/forms';
import { useTranslation } from '@/i18n';
import { goBack } from '@/navigation';

import { DecisionHistory } from './DecisionHistory';
import { MatchComparison } from './MatchComparison';
import { saveDecision, useScreening } from './queries';
import { decisionSchema, outcomes } from './schema';

export function MatchReviewScreen() {
  const { t } = useTranslation();
  const { id, matchId } = useLocalSearchParams<{ id: string; matchId?: string }>();
  const verificationQuery = useVerification(id);
  const screeningQuery = useScreening(id);

  if (!verificationQuery.data || !screeningQuery.data) {
    return (
      <StackScreen title={t('sanctions.screening.reviewMatch')}>
        <QueryFallback query={verificationQuery.data ? screeningQuery : verificationQuery} />
      </StackScreen>
    );
  }
  return (
    <MatchReview
      verification={verificationQuery.data}
      screening={screeningQuery.data}
      initialMatchId={matchId}
    />
  );
}

/** Selects the first undecided match by default, and keeps it after it has been decided. */
function useSelectedMatch({ matches }: Screening, initialMatchId: string | undefined) {
  const [matchId, setMatchId] = useState(initialMatchId);
  const firstUndecided = matches.find(({ decisions }) => decisions.length === 0);
  if (matchId === undefined && firstUndecided) setMatchId(firstUndecided.id);
  return matches.find(({ id }) => id === matchId);
}

interface MatchReviewProps {
  readonly verification: Verification;
  readonly screening: Screening;
  readonly initialMatchId: string | undefined;
}

function MatchReview({ verification, screening, initialMatchId }: MatchReviewProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(decisionSchema, { outcome: '', note: '' });
  const match = useSelectedMatch(screening, initialMatchId);
  const title = t('sanctions.screening.reviewMatch');

  if (!match) {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon={ShieldCheck}
          title={t('sanctions.review.goneTitle')}
          message={t('sanctions.review.goneMessage')}
          secondaryAction={{ label: t('common.close'), onPress: goBack }}
        />
      </StackScreen>
    );
  }

  const details = (
    <>
      <MatchComparison identity={verification.fields.identity} match={match} />
      <DecisionHistory decisions={match.decisions} />
    </>
  );
  if (!match.is_active) {
    return (
      <StackScreen title={title}>
        <Notice
          title={t('sanctions.screening.inactive')}
          message={t('sanctions.review.inactiveNotice')}
        />
        {details}
      </StackScreen>
    );
  }

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('sanctions.review.submit')}
      onSubmit={async (decision, leaveScreen) => {
        await saveDecision(verification, {
          ...decision,
          match_id: match.id,
          expected_version: screening.version,
        });
        showToast(t(`sanctions.review.saved.${decision.outcome}`));
        leaveScreen();
      }}>
      {details}
      <SegmentedField
        control={form.control}
        name="outcome"
        label={t('sanctions.review.outcome')}
        options={outcomes.map((value) => ({
          value,
          label: t(`sanctions.screening.outcomes.${value}`),
        }))}
      />
      <TextField
        control={form.control}
        name="note"
        label={t('sanctions.review.note')}
        placeholder={t('sanctions.review.notePlaceholder')}
        hint={t('sanctions.review.noteHint')}
        autoCapitalize="sentences"
        multiline
      />
    </FormScreen>
  );
}
