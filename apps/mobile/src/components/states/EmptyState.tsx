import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Linking, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { hasErrorCode } from '@/api';
import { useTranslation } from '@/i18n';
import { goBack } from '@/navigation';
import type { Tone } from '@/theme';

import { Text } from '../content/Text';
import { Button, type ButtonProps } from '../controls/Button';
import type { PressHandler } from '../controls/Pressable';
import { useIsWindowShort } from '../screens/useIsWindowShort';
import { Illustration } from './Illustration';

export interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly title: string;
  readonly message: string;
  readonly action?: ButtonProps;
  readonly secondaryAction?: ButtonProps;
}

/** Fills the space of absent content with its cause and the next action. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const spacingClassName = useIsWindowShort() ? 'gap-3 py-0' : 'gap-5 py-6';
  return (
    <View className={`grow items-center justify-center px-4 ${spacingClassName}`}>
      <Illustration icon={icon} tone={tone} />
      <StateText title={title} message={message} />
      <View className="min-w-52 gap-2 pt-1">
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
      </View>
    </View>
  );
}

function StateText({ title, message }: Pick<EmptyStateProps, 'title' | 'message'>) {
  return (
    <View className="max-w-xs gap-1.5">
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}

export function NoResultsState() {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const texts = { title: t('common.noResults.title'), message: t('common.noResults.message') };

  // While the user types a search, the keyboard would cover text below an illustration.
  if (isKeyboardVisible) {
    return (
      <View className="items-center py-6">
        <StateText {...texts} />
      </View>
    );
  }
  return <EmptyState icon={SearchX} tone="neutral" {...texts} />;
}

export function OfflineState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      tone="warning"
      title={t('common.needsConnection')}
      message={t('common.offline.message')}
    />
  );
}

interface ErrorStateProps {
  readonly error: unknown;
  readonly onRetry: PressHandler;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t, translateError } = useTranslation();
  const canRetry = !hasErrorCode(error, 'not_found', 'manager_required');
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={t('common.loadFailed')}
      message={translateError(error)}
      secondaryAction={
        canRetry
          ? { label: t('common.retry'), icon: RefreshCw, onPress: onRetry }
          : { label: t('common.goBack'), onPress: goBack }
      }
    />
  );
}

/** Explains a denied permission and opens the app's page in the system settings. */
export function PermissionDeniedState(props: Omit<EmptyStateProps, 'action' | 'tone'>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      tone="warning"
      action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
    />
  );
}
