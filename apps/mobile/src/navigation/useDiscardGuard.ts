import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { requestConfirmation, type Confirmation } from '@/feedback';
import { getTranslator } from '@/i18n';

import { goBack } from './goBack';
import { useLeaveScreen, type LeaveScreen } from './useLeaveScreen';

export function confirmDiscard(texts?: Partial<Confirmation>): Promise<boolean> {
  const { t } = getTranslator();
  return requestConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    kind: 'destructive',
    ...texts,
  });
}

/**
 * While `hasChanges` is true, asks before the screen is removed by its back button, the iOS swipe
 * or Android's back button. Returns the function that leaves the screen after a save.
 */
export function useDiscardGuard(hasChanges: boolean, texts?: Partial<Confirmation>): LeaveScreen {
  const navigation = useNavigation();
  const leaveScreen = useLeaveScreen();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard(texts).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return (navigate = goBack) =>
    leaveScreen(() => {
      isLeavingRef.current = true;
      navigate();
    });
}
