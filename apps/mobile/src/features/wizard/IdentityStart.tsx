import Camera from 'lucide-react-native/icons/camera';
import Nfc from 'lucide-react-native/icons/nfc';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Button, NavigationRow, RowGroup, StepHeading, useDisclosure } from '@/components';
import { PrivacyNoticeSheet } from '@/features/kycForm';
import { useTranslation } from '@/i18n';

import { CardIllustration } from './CardIllustration';
import type { StepNavigation } from './steps';
import { StepScreen } from './StepScreen';

interface IdentityStartProps {
  readonly navigation: StepNavigation;
  /** Undefined when no chip can be read. */
  readonly onReadChip: (() => void) | undefined;
  readonly onUseCamera: () => void;
}

/** Offers the privacy notice before any document is read. */
export function IdentityStart({ navigation, onReadChip, onUseCamera }: IdentityStartProps) {
  const { t, language } = useTranslation();
  const notice = useDisclosure();
  return (
    <StepScreen
      {...navigation}
      footer={
        <>
          {onReadChip && <Button label={t('chip.start.action')} icon={Nfc} onPress={onReadChip} />}
          <Button
            label={t('wizard.start.useCamera')}
            icon={Camera}
            variant={onReadChip ? 'secondary' : 'primary'}
            onPress={onUseCamera}
          />
        </>
      }>
      <StepHeading
        title={t('wizard.start.title')}
        message={t(onReadChip ? 'chip.start.message' : 'wizard.start.message')}
      />
      <View className="min-h-36 grow items-center justify-center">
        <CardIllustration />
      </View>
      <RowGroup>
        <NavigationRow
          icon={ShieldCheck}
          tone="accent"
          title={t('kycForm.privacyNotice')}
          subtitle={t('wizard.start.noticeHint')}
          onPress={notice.open}
        />
      </RowGroup>
      <PrivacyNoticeSheet isOpen={notice.isOpen} onClose={notice.close} language={language} />
    </StepScreen>
  );
}
