import type { NavigationEntry } from '@/navigation';

const records: readonly NavigationEntry[] = [
  // Lists that the business keeps.
];

const lookups: readonly NavigationEntry[] = [
  // Searches in outside registries.
];

const management: readonly NavigationEntry[] = [
  // Settings of the business. Only managers see this section.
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
