import History from 'lucide-react-native/icons/history';
import Landmark from 'lucide-react-native/icons/landmark';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';

import { Button, ErrorNotice, Row, RowGroup, StackScreen, Text } from '@/components';
import { useTranslation } from '@/i18n';

import { useAcceptDisclosure } from './queries';

const clauses = [
  { name: 'transfer', icon: Send },
  { name: 'history', icon: History },
  { name: 'assay', icon: Scale },
  { name: 'status', icon: Landmark },
] as const;

export function DisclosureScreen() {
  const { t } = useTranslation();
  const acceptance = useAcceptDisclosure();
  return (
    <StackScreen
      title={t('kmts.title')}
      footer={
        <>
          <ErrorNotice error={acceptance.error} />
          <Button
            label={t('kmts.disclosure.accept')}
            onPress={() => acceptance.mutate()}
            isLoading={acceptance.isPending}
            requiresConnection
          />
        </>
      }>
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('kmts.disclosure.title')}
        </Text>
        <Text color="textSecondary">{t('kmts.disclosure.introduction')}</Text>
      </View>
      <RowGroup>
        {clauses.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            tone="accent"
            title={t(`kmts.disclosure.${name}.title`)}
            subtitle={t(`kmts.disclosure.${name}.text`)}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
