import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import {
  BrandMark,
  NavigationRow,
  Notice,
  Row,
  RowGroup,
  Section,
  StackScreen,
  Text,
  useDisclosure,
} from '@/components';
import { PrivacyNoticeSheet } from '@/features/kycForm';
import { useTranslation } from '@/i18n';

const privacyRows = [
  { name: 'encryption', icon: Lock },
  { name: 'account', icon: UserRound },
] as const;

export function AboutScreen() {
  const { t, language } = useTranslation();
  const notice = useDisclosure();
  return (
    <StackScreen title={t('profile.about.title')}>
      <View className="items-center gap-1 py-2">
        <BrandMark />
        <Text variant="heading" className="mt-2">
          Miyar
        </Text>
        <Text variant="caption" color="textSecondary" isMonospaced>
          {t('profile.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
      <Notice tone="accent" message={t('auth.disclaimer')} />
      <Section label={t('profile.about.privacy')}>
        <RowGroup>
          <NavigationRow
            icon={FileText}
            tone="accent"
            title={t('kycForm.privacyNotice')}
            subtitle={t('profile.about.noticeDescription')}
            onPress={notice.open}
          />
          {privacyRows.map(({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              title={t(`profile.about.${name}.title`)}
              subtitle={t(`profile.about.${name}.message`)}
            />
          ))}
        </RowGroup>
      </Section>
      <PrivacyNoticeSheet isOpen={notice.isOpen} onClose={notice.close} language={language} />
    </StackScreen>
  );
}
