import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { toUpperCase } from '@/format';
import { useTranslation } from '@/i18n';

import { Text } from '../content/Text';

interface SectionLabelProps {
  readonly label: string;
  readonly className?: string;
}

export function SectionLabel({ label, className }: SectionLabelProps) {
  const { language } = useTranslation();
  return (
    <Text
      role="heading"
      aria-label={label}
      variant="label"
      color="textTertiary"
      isMonospaced
      className={className}
      style={{ letterSpacing: 0.6 }}>
      {toUpperCase(label, language)}
    </Text>
  );
}

interface SectionProps extends PropsWithChildren {
  readonly label: string;
  /** A `TextButton` at the end of the label's line. */
  readonly action?: ReactNode;
}

export function Section({ label, action, children }: SectionProps) {
  return (
    <View className="gap-2">
      {/* The negative margin keeps a 44-point action from making the label's line taller. */}
      <View className={`flex-row items-center gap-2 ${action ? '-mb-3 -mt-2 min-h-11' : 'mt-1'}`}>
        <SectionLabel label={label} className="flex-1" />
        {action}
      </View>
      {children}
    </View>
  );
}
