import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Icon, Row } from '@/components';

const icons = { success: CircleCheck, warning: TriangleAlert, error: CircleX };

interface CheckRowProps {
  readonly label: string;
  readonly tone: keyof typeof icons;
}

/** The outcome of one check of a sealed record. */
export function CheckRow({ label, tone }: CheckRowProps) {
  return (
    <Row
      title={label}
      titleColor={tone === 'success' ? 'textPrimary' : tone}
      leading={<Icon icon={icons[tone]} color={tone} />}
    />
  );
}
