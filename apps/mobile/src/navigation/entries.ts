import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';

import type { Profile } from '@/api';
import type { TranslationKey } from '@/i18n';
import type { Tone } from '@/theme';

/** A link that a feature contributes to Home's quick actions or to the Menu. */
export interface NavigationEntry {
  readonly icon: LucideIcon;
  readonly labelKey: TranslationKey;
  readonly href: Href;
  /** Hides the entry from users who may not use it. The default shows it to everyone. */
  readonly isVisible?: (profile: Profile) => boolean;
}

/** A row of Home's list of work that is waiting. */
export interface AttentionItem {
  readonly icon: LucideIcon;
  readonly tone: Tone;
  readonly title: string;
  readonly subtitle?: string;
  readonly href: Href;
}

export function filterVisibleEntries(
  entries: readonly NavigationEntry[],
  profile: Profile
): NavigationEntry[] {
  return entries.filter(({ isVisible }) => isVisible?.(profile) ?? true);
}
