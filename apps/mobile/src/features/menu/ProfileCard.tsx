import { View } from 'react-native';

import { Avatar, Card, Tag, Text } from '@/components';
import { formatPhone } from '@/format';
import { useTranslation } from '@/i18n';
import { useProfile } from '@/session';

export function ProfileCard() {
  const { t } = useTranslation();
  const { name, phone, role, organisation } = useProfile();
  return (
    <Card className="flex-row items-center">
      <Avatar name={name} size="large" />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="subheading" className="shrink">
            {name}
          </Text>
          <Tag label={t(`common.roles.${role}`)} tone={role === 'manager' ? 'accent' : 'neutral'} />
        </View>
        <Text variant="caption" color="textSecondary">
          {organisation.name}
        </Text>
        <Text variant="caption" color="textSecondary" isMonospaced>
          {formatPhone(phone)}
        </Text>
      </View>
    </Card>
  );
}
