import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';

export const stateAppearances = {
  verified: { icon: Lock, tone: 'success' },
  incomplete: { icon: LockKeyholeOpen, tone: 'warning' },
  unverified: { icon: IdCard, tone: 'neutral' },
} as const;
