import Lock from 'lucide-react-native/icons/lock';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import LockOpen from 'lucide-react-native/icons/lock-open';

import type { VerificationStatus } from '@/api';

/** The `IconTile` props of each status. They differ in shape as well as in colour. */
export const statusTiles = {
  draft: { icon: LockKeyholeOpen, tone: 'warning', shape: 'dashed' },
  pending_seal: { icon: LockOpen, tone: 'accent', shape: 'square' },
  sealed: { icon: Lock, tone: 'success', shape: 'square' },
} as const satisfies Record<VerificationStatus, object>;
