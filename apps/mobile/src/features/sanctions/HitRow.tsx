import { View } from 'react-native';

import type { SanctionsHit } from '@/api';
import { NavigationRow, Text } from '@/components';
import { useTranslation } from '@/i18n';
import { tones, useColors } from '@/theme';

import { formatScore } from './labels';
import { getScoreTone } from './screeningStatus';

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
  const colors = useColors();
  const summary = `${t(`sanctions.lists.${hit.list}`)} · ${statusLabel ?? t(`sanctions.hit.reasons.${hit.reason}`)}`;
  const matchedAs = t('sanctions.hit.matchedAs', { text: hit.matched_text });
  const { foreground, background } = tones[isMuted ? 'neutral' : getScoreTone(hit.score)];
  return (
    <NavigationRow
      leading={
        <View
          className="min-h-10 min-w-12 items-center justify-center rounded-tile px-1"
          style={{ backgroundColor: colors[background] }}>
          <Text variant="caption" weight="semibold" color={foreground}>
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
