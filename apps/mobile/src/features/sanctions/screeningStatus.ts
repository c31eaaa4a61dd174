import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import ShieldX from 'lucide-react-native/icons/shield-x';

import type { ScreeningStatus } from '@/api';
import type { Tone } from '@/theme';

const MIN_STRONG_SCORE = 0.95;

export const screeningTiles: Record<ScreeningStatus, { icon: LucideIcon; tone: Tone }> = {
  not_screened: { icon: ShieldOff, tone: 'neutral' },
  clear: { icon: ShieldCheck, tone: 'success' },
  possible_match: { icon: ShieldAlert, tone: 'warning' },
  confirmed_match: { icon: ShieldX, tone: 'error' },
  dismissed: { icon: ShieldCheck, tone: 'success' },
};

export function getScoreTone(score: number): Tone {
  return score >= MIN_STRONG_SCORE ? 'error' : 'warning';
}
