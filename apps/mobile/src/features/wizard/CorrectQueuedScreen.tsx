import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { ApiError } from '@/api';
import { QueryFallback } from '@/components';
import { useQueue } from '@/features/sync';
import { useTranslation } from '@/i18n';

import { createDraftFromQueueItem } from './draft';
import { StepScreen } from './StepScreen';
import { useSaveToQueue } from './useSaveToQueue';
import { Wizard } from './Wizard';

/** Reopens a record that the server rejected. One that is still waiting may already have arrived. */
export function CorrectQueuedScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { translateError } = useTranslation();
  const queue = useQueue();
  const saveToQueue = useSaveToQueue();
  const query = useQuery({
    queryKey: ['rejected-verification', id],
    queryFn: async () => {
      const item = queue.findItem(id);
      if (!item?.rejectionCode) throw new ApiError('not_found');
      return {
        draft: createDraftFromQueueItem(item, await queue.readFiles(item)),
        rejection: new ApiError(item.rejectionCode),
      };
    },
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  if (!query.data) {
    return (
      <StepScreen step="review">
        <QueryFallback query={query} />
      </StepScreen>
    );
  }
  return (
    <Wizard
      initialDraft={query.data.draft}
      initialStep="review"
      canSaveOffline
      rejectionMessage={translateError(query.data.rejection)}
      onSave={async (draft, leaveScreen) => {
        await saveToQueue(draft);
        leaveScreen();
      }}
    />
  );
}
