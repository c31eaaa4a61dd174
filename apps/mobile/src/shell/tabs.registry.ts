import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';

import type { TranslationKey } from '@/i18n';

interface TabDefinition {
  /** The file name in `app/(app)/(tabs)`. */
  readonly routeName: string;
  readonly icon: LucideIcon;
  readonly labelKey: TranslationKey;
}

export const tabs: readonly TabDefinition[] = [
  { routeName: 'index', icon: House, labelKey: 'home.tab' },
  { routeName: 'menu', icon: Menu, labelKey: 'menu.title' },
];
