import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import Menu from 'lucide-react-native/icons/menu';

import type { TranslationKey } from '@/i18n';

interface TabDefinition {
  /** The file name in `app/(app)/(tabs)`. */
  readonly routeName: string;
  readonly icon: LucideIcon;
  readonly labelKey: TranslationKey;
  readonly isJewellerOnly?: boolean;
}

export const tabs: readonly TabDefinition[] = [
  { routeName: 'index', icon: House, labelKey: 'home.tab' },
  { routeName: 'verifications', icon: IdCard, labelKey: 'verifications.title' },
  { routeName: 'documents', icon: FileText, labelKey: 'documents.title', isJewellerOnly: true },
  { routeName: 'bank', icon: Landmark, labelKey: 'bank.tab', isJewellerOnly: true },
  { routeName: 'menu', icon: Menu, labelKey: 'menu.title' },
];
