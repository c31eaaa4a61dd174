import type { ComponentType } from 'react';

import type { Verification } from '@/api';
import { ChipNotice, ChipSection, ChipTag } from '@/features/chip';
import { VerificationContactRow } from '@/features/contacts';
import { EvidenceSection, ShareEvidenceButton } from '@/features/evidence';
import { PrivacySection } from '@/features/privacy';
import { ScreeningNotice, ScreeningSection, ScreeningTag } from '@/features/sanctions';

type DetailComponent = ComponentType<{ readonly verification: Verification }>;

export const detailTags: readonly DetailComponent[] = [
  // Tags below the customer's name. A component may render null.
  ChipTag,
  ScreeningTag,
];

export const detailNotices: readonly DetailComponent[] = [
  // Blocks above the fields, for what the user must see first.
  ChipNotice,
  ScreeningNotice,
];

export const detailSections: readonly DetailComponent[] = [
  // Blocks below the seal.
  ChipSection,
  ScreeningSection,
  VerificationContactRow,
  EvidenceSection,
  PrivacySection,
];

export const sealSheetActions: readonly ComponentType<{ readonly verificationId: string }>[] = [
  // Buttons at the end of a sealed record's sheet.
  ShareEvidenceButton,
];
