import Gem from 'lucide-react-native/icons/gem';
import Hash from 'lucide-react-native/icons/hash';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Users from 'lucide-react-native/icons/users';

import type { NavigationEntry } from '@/navigation';

const records: readonly NavigationEntry[] = [
  // Lists that the business keeps.
  { icon: Users, labelKey: 'contacts.title', href: '/contacts' },
  { icon: Gem, labelKey: 'stock.title', href: '/products' },
];

const lookups: readonly NavigationEntry[] = [
  // Searches in outside registries.
  { icon: ShieldAlert, labelKey: 'sanctions.title', href: '/sanctions' },
];

const management: readonly NavigationEntry[] = [
  // Settings of the business. Only managers see this section.
  { icon: Hash, labelKey: 'series.title', href: '/series' },
  { icon: MessageSquareWarning, labelKey: 'rules.title', href: '/rules' },
];

const account: readonly NavigationEntry[] = [
  // Settings of the signed-in user.
];

export const menuSections = [
  { labelKey: 'menu.sections.records', entries: records, isManagerOnly: false },
  { labelKey: 'menu.sections.lookups', entries: lookups, isManagerOnly: false },
  { labelKey: 'menu.sections.management', entries: management, isManagerOnly: true },
  { labelKey: 'menu.sections.account', entries: account, isManagerOnly: false },
] as const;
