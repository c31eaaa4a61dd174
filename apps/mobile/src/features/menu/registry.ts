import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building2 from 'lucide-react-native/icons/building-2';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Gem from 'lucide-react-native/icons/gem';
import Hash from 'lucide-react-native/icons/hash';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import Plug from 'lucide-react-native/icons/plug';
import Scale from 'lucide-react-native/icons/scale';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Shredder from 'lucide-react-native/icons/shredder';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';

import type { NavigationEntry } from '@/navigation';
import { isJeweller, isManager } from '@/session';

import type { MenuSectionProps } from './MenuSection';

const records: readonly NavigationEntry[] = [
  // Lists that the business keeps.
  { icon: Users, labelKey: 'contacts.title', href: '/contacts' },
  { icon: Gem, labelKey: 'stock.title', href: '/products', isVisible: isJeweller },
  {
    icon: Landmark,
    labelKey: 'bank.accounts.title',
    href: '/bank-accounts',
    isVisible: isJeweller,
  },
];

const lookups: readonly NavigationEntry[] = [
  // Searches in outside registries.
  { icon: ShieldAlert, labelKey: 'sanctions.title', href: '/sanctions' },
  { icon: ScanLine, labelKey: 'kmts.title', href: '/kmts', isVisible: isJeweller },
];

const oversight: readonly NavigationEntry[] = [
  // Exports and legal duties. Only managers see this section.
  { icon: FileArchive, labelKey: 'evidence.inspection.title', href: '/inspection' },
  { icon: FileSpreadsheet, labelKey: 'reports.title', href: '/monthly-report' },
  { icon: ScrollText, labelKey: 'audit.title', href: '/audit-log' },
  { icon: Shredder, labelKey: 'privacy.erasable.title', href: '/erasable-records' },
];

const management: readonly NavigationEntry[] = [
  // Settings of the business. Only managers see this section.
  { icon: Building2, labelKey: 'team.organisation.title', href: '/organisation' },
  { icon: Store, labelKey: 'team.branches', href: '/branches' },
  { icon: UserCog, labelKey: 'team.users', href: '/users' },
  { icon: Smartphone, labelKey: 'team.devices', href: '/devices' },
  { icon: Plug, labelKey: 'integrations.title', href: '/integrations' },
  { icon: Hash, labelKey: 'series.title', href: '/series' },
  { icon: MessageSquareWarning, labelKey: 'rules.title', href: '/rules' },
  { icon: Scale, labelKey: 'compliance.settings.title', href: '/legal-settings' },
];

const goldTrade: readonly NavigationEntry[] = [
  // The back office, for the sectors that have no tabs or quick actions for it.
  { icon: FileText, labelKey: 'documents.title', href: '/documents' },
  { icon: Gem, labelKey: 'stock.title', href: '/products' },
  { icon: ArrowLeftRight, labelKey: 'bank.tab', href: '/bank' },
  { icon: ScanLine, labelKey: 'kmts.title', href: '/kmts' },
];

const account: readonly NavigationEntry[] = [
  // Settings of the signed-in user.
  { icon: KeyRound, labelKey: 'profile.password.title', href: '/password' },
  { icon: ScanFace, labelKey: 'appLock.title', href: '/app-lock' },
  { icon: Info, labelKey: 'profile.about.title', href: '/about' },
];

export const menuSections: readonly MenuSectionProps[] = [
  { labelKey: 'menu.sections.records', entries: records },
  { labelKey: 'menu.sections.lookups', entries: lookups },
  { labelKey: 'menu.sections.oversight', entries: oversight, isVisible: isManager },
  { labelKey: 'menu.sections.management', entries: management, isVisible: isManager },
  {
    labelKey: 'menu.sections.goldTrade',
    entries: goldTrade,
    isVisible: (profile) => !isJeweller(profile),
  },
  { labelKey: 'menu.sections.account', entries: account },
];
