import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';

import {
  StackScreen,
  Text,
  TextButton,
  type PressHandler,
  type ScreenFrameProps,
} from '@/components';
import { toUpperCase } from '@/format';
import { useTranslation } from '@/i18n';
import { confirmDiscard, useAndroidBack } from '@/navigation';

import { STEPS, type StepNavigation } from './steps';

interface StepScreenProps extends StepNavigation, Omit<ScreenFrameProps, 'toolbar'> {
  /** The default is the step's name. */
  readonly title?: string;
  /** Makes Back ask before it discards what was entered in this step. */
  readonly hasChanges?: boolean;
  readonly onLater?: PressHandler;
}

/** The frame of every step: its header, the progress bar, and Back and Later above `footer`. */
export function StepScreen({
  step,
  onBack,
  onLater,
  hasChanges = false,
  title,
  footer,
  ...frameProps
}: StepScreenProps) {
  const { t, language } = useTranslation();
  const stepNumber = STEPS.indexOf(step) + 1;
  const progressLabel = t('wizard.progress', { stepNumber, stepCount: STEPS.length });

  async function leaveStep() {
    if (!hasChanges || (await confirmDiscard())) onBack?.();
  }

  useAndroidBack(onBack !== undefined, () => void leaveStep());

  const progressBar = (
    <View
      accessible
      role="progressbar"
      aria-label={progressLabel}
      aria-valuemin={1}
      aria-valuemax={STEPS.length}
      aria-valuenow={stepNumber}
      className="mb-1 flex-row gap-1">
      {STEPS.map((name, index) => (
        <View
          key={name}
          className={`h-[3px] flex-1 rounded-full ${index < stepNumber ? 'bg-accent' : 'bg-border'}`}
        />
      ))}
    </View>
  );
  const secondaryActions = (onBack ?? onLater) && (
    <View className="-my-2 flex-row">
      {onBack && (
        <TextButton
          label={t('common.back')}
          icon={ChevronLeft}
          color="textSecondary"
          onPress={leaveStep}
        />
      )}
      {onLater && <TextButton label={t('wizard.later')} onPress={onLater} className="ml-auto" />}
    </View>
  );

  return (
    <StackScreen
      layout="scrollWide"
      {...frameProps}
      title={title ?? t(`wizard.steps.${step}`)}
      backIcon="close"
      actions={
        <Text aria-hidden variant="label" color="textTertiary" isMonospaced>
          {toUpperCase(progressLabel, language)}
        </Text>
      }
      toolbar={progressBar}
      footer={
        (footer ?? onLater) && (
          <>
            {secondaryActions}
            {footer}
          </>
        )
      }
    />
  );
}
