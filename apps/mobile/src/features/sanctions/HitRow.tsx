import { View } from 'react-native';

import type { SanctionsHit } from '@/api';
import { NavigationRow, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { formatScore } from './labels';

const MIN_STRONG_SCORE = 0.95;

interface HitRowProps {
  readonly hit: SanctionsHit;
  /** Shown in place of the reason. */
  readonly statusLabel?: string;
  /** Removes the warning colour from a hit that needs no more attention. */
  readonly isMuted?: boolean;
  readonly onPress: () => void;
}

export function HitRow({ hit, statusLabel, isMuted = false, onPress }: HitRowProps) {
  const { t } = useTranslation();
  const summary = `${t(`sanctions.lists.${hit.list}`)} · ${statusLabel ?? t(`sanctions.hit.reasons.${hit.reason}`)}`;
  const matchedAs = t('sanctions.hit.matchedAs', { text: hit.matched_text });
  const { color, className } = getScoreStyle(hit.score, isMuted);
  return (
    <NavigationRow
      leading={
        <View
          className={`min-h-10 min-w-12 items-center justify-center rounded-tile px-1 ${className}`}>
          <Text variant="caption" weight="semibold" color={color}>
            {formatScore(hit.score, t)}
          </Text>
        </View>
      }
      title={hit.entity.name}
      subtitle={hit.matched_text === hit.entity.name ? summary : `${summary}\n${matchedAs}`}
      onPress={onPress}
    />
  );
}

function getScoreStyle(score: number, isMuted: boolean) {
  if (isMuted) return { color: 'textSecondary', className: 'bg-surfaceMuted' } as const;
  if (score >= MIN_STRONG_SCORE) return { color: 'error', className: 'bg-errorSurface' } as const;
  return { color: 'warning', className: 'bg-warningSurface' } as const;
}
