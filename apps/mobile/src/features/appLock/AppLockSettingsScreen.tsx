import { useMutation } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Signature from 'lucide-react-native/icons/signature';

import { ErrorNotice, Notice, Row, RowGroup, Section, StackScreen, SwitchRow } from '@/components';
import { useAdapters } from '@/device/adapters';
import { useTranslation } from '@/i18n';

import { setLockEnabled, useLockSetting } from './lock';

export function AppLockSettingsScreen() {
  const { t } = useTranslation();
  const { security } = useAdapters();
  const { isEnabled } = useLockSetting();
  const change = useMutation({
    mutationFn: async (shouldEnable: boolean) => {
      const result = await security.authenticateUser(t('appLock.changePrompt'));
      if (result !== 'rejected') setLockEnabled(shouldEnable && result === 'accepted');
      return result;
    },
  });

  return (
    <StackScreen title={t('appLock.title')}>
      <RowGroup>
        <SwitchRow
          icon={ScanFace}
          tone="accent"
          title={t('appLock.setting.title')}
          subtitle={t('appLock.setting.message')}
          isOn={isEnabled}
          isDisabled={change.isPending}
          onChange={(shouldEnable) => change.mutate(shouldEnable)}
        />
      </RowGroup>
      <ErrorNotice error={change.error} />
      {change.data === 'no_screen_lock' && (
        <Notice tone="warning" message={t('appLock.noScreenLock')} />
      )}
      <Section label={t('appLock.rules')}>
        <RowGroup>
          <Row
            icon={Clock}
            title={t('appLock.resumeRule.title')}
            subtitle={t('appLock.resumeRule.message')}
          />
          <Row
            icon={Signature}
            title={t('appLock.customerRule.title')}
            subtitle={t('appLock.customerRule.message')}
          />
        </RowGroup>
      </Section>
      <Notice icon={EyeOff} message={t('appLock.appSwitcher')} />
    </StackScreen>
  );
}
