import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import type { AuditCategory } from '@/api';

export const categoryTiles = {
  session: { icon: LogIn, tone: 'neutral' },
  view: { icon: Eye, tone: 'neutral' },
  change: { icon: Pencil, tone: 'neutral' },
  seal: { icon: Lock, tone: 'success' },
  deletion: { icon: Trash, tone: 'error' },
  export: { icon: Share, tone: 'accent' },
  setting: { icon: Settings, tone: 'neutral' },
} as const satisfies Record<AuditCategory, object>;

export const categories = Object.keys(categoryTiles) as AuditCategory[];
