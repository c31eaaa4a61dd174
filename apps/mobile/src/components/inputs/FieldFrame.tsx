import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useIosAnnouncement } from '@/feedback';
import { useTranslation } from '@/i18n';

import { Text } from '../content/Text';

export interface FieldFrameProps {
  readonly label: string;
  /** Keeps `label` as the accessible name only, for a field whose context explains it. */
  readonly isLabelHidden?: boolean;
  readonly isOptional?: boolean;
  readonly hint?: string;
  /** Replaces `hint`. */
  readonly error?: string;
  readonly className?: string;
}

/** Lays out a control with its label above and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const { t } = useTranslation();
  useIosAnnouncement(error);
  return (
    <View className={`gap-2 ${className}`}>
      {!isLabelHidden && (
        <Text variant="caption" color="textSecondary">
          {isOptional ? `${label} (${t('common.optional')})` : label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** Returns the fill and border classes of an input box. */
export function getInputBoxClassName(isFocused: boolean, hasError: boolean): string {
  const validBorder = isFocused ? 'border-accent' : 'border-surfaceMuted';
  const border = hasError ? 'border-error' : validBorder;
  return `rounded-control border-2 ${border} ${isFocused ? 'bg-surface' : 'bg-surfaceMuted'}`;
}
