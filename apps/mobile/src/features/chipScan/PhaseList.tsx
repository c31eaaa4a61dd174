import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { View } from 'react-native';

import { Icon, ProgressBar, RowGroup, Spinner, Text } from '@/components';
import { useTranslation } from '@/i18n';

const PHASES = ['access', 'identity', 'portrait', 'check'] as const;

type Phase = (typeof PHASES)[number];

export interface Progress {
  readonly phase: Phase;
  readonly fraction: number;
}

const stateIcons = {
  pending: <Icon icon={Circle} color="border" />,
  active: <Spinner />,
  paused: <Icon icon={CirclePause} color="warning" />,
  done: <Icon icon={CircleCheck} color="success" />,
};

interface PhaseListProps {
  /** Undefined until a card has been connected. */
  readonly progress: Progress | undefined;
  readonly isPaused: boolean;
  readonly includesPortrait: boolean;
}

export function PhaseList({ progress, isPaused, includesPortrait }: PhaseListProps) {
  const phases = PHASES.filter((phase) => includesPortrait || phase !== 'portrait');
  const currentIndex = progress ? phases.indexOf(progress.phase) : -1;
  return (
    <RowGroup>
      {phases.map((phase, index) =>
        phase === progress?.phase ? (
          <PhaseRow key={phase} {...progress} state={isPaused ? 'paused' : 'active'} />
        ) : (
          <PhaseRow
            key={phase}
            phase={phase}
            fraction={0}
            state={index < currentIndex ? 'done' : 'pending'}
          />
        )
      )}
    </RowGroup>
  );
}

function PhaseRow({
  phase,
  fraction,
  state,
}: Progress & { readonly state: keyof typeof stateIcons }) {
  const { t } = useTranslation();
  const label = t(`chip.phases.${phase}`);
  const isCurrent = state === 'active' || state === 'paused';
  return (
    <View
      accessible
      aria-label={`${label}: ${t(`chip.phaseStates.${state}`)}`}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2">
      {stateIcons[state]}
      <Text
        weight={isCurrent ? 'medium' : 'regular'}
        color={state === 'pending' ? 'textTertiary' : 'textPrimary'}
        className="flex-1">
        {label}
      </Text>
      {fraction > 0 && (
        <>
          <Text variant="caption" color="textSecondary">
            {t('chip.percent', { percent: Math.round(fraction * 100) })}
          </Text>
          <View className="absolute bottom-1.5 left-12 right-4">
            <ProgressBar fraction={fraction} accessibilityLabel={label} />
          </View>
        </>
      )}
    </View>
  );
}
