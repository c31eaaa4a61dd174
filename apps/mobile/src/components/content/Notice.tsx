import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useIosAnnouncement } from '@/feedback';
import { useTranslation } from '@/i18n';
import { tones, useColors, type Tone } from '@/theme';

import type { Action } from '../controls/Button';
import { TextButton } from '../controls/TextButton';
import { Icon } from './Icon';
import { Text } from './Text';

export const toneIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: TriangleAlert,
};

interface NoticeProps {
  readonly message: string;
  readonly title?: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
  readonly action?: Action;
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps) {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  useIosAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View
      className="flex-row items-center gap-2 rounded-tile px-3"
      style={{ backgroundColor: colors[background] }}>
      <View className="flex-1 flex-row gap-2 py-2.5">
        <Icon icon={icon ?? toneIcons[tone]} size={18} color={foreground} />
        <View accessible role={isAlert ? 'alert' : undefined} aria-live="polite" className="flex-1">
          {title !== undefined && (
            <Text variant="caption" weight="semibold" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        </View>
      </View>
      {action && <TextButton {...action} color={foreground} />}
    </View>
  );
}

interface ErrorNoticeProps {
  /** A query's or mutation's `error`. Nothing is rendered while it is null. */
  readonly error: unknown;
  readonly onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps) {
  const { t, translateError } = useTranslation();
  if (!error) return null;
  return (
    <Notice
      tone="error"
      message={translateError(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
