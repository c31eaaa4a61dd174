import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Building2 from 'lucide-react-native/icons/building-2';
import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';

import { api, invalidateResources } from '@/api';
import { NavigationRow, ProgressBar, RowGroup, Section, Text, TextButton } from '@/components';
import { useSmsIntegration } from '@/features/integrations';
import { useIntegratorConnection } from '@/features/integrator';
import { showErrorToast } from '@/feedback';
import { useTranslation } from '@/i18n';
import { isManager, useIsJeweller, useProfile } from '@/session';

import { useUsers } from './queries';

/** Home's first steps for the managers of a new business. */
export function SetupList() {
  const profile = useProfile();
  return isManager(profile) && profile.organisation.is_setup_pending ? <SetupSteps /> : null;
}

function useSetupSteps() {
  const { organisation } = useProfile();
  const { data: users = [] } = useUsers();
  const { data: sms } = useSmsIntegration();
  const { data: integrator } = useIntegratorConnection();
  const isJeweller = useIsJeweller();
  const steps = [
    {
      name: 'organisation',
      icon: Building2,
      href: '/organisation',
      isDone: organisation.tax_id !== '',
    },
    { name: 'users', icon: Users, href: '/users', isDone: users.length > 1 },
    {
      name: 'integrator',
      icon: FileText,
      href: '/integrations',
      isDone: integrator?.connected_at !== undefined,
    },
    {
      name: 'sms',
      icon: MessageSquareText,
      href: '/integrations',
      isDone: sms?.account !== undefined,
    },
  ] as const;
  return steps.filter(({ name }) => isJeweller || name !== 'integrator');
}

function SetupSteps() {
  const { t } = useTranslation();
  const steps = useSetupSteps();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  const progressText = t('team.setup.progress', { doneCount, stepCount: steps.length });
  const finishing = useMutation({
    mutationFn: () => api.post('/organisation/finish-setup'),
    onSuccess: () => invalidateResources('profile'),
    onError: showErrorToast,
  });

  return (
    <Section
      label={t('team.setup.title')}
      action={
        <TextButton
          label={t(doneCount === steps.length ? 'common.done' : 'common.hide')}
          isLoading={finishing.isPending}
          onPress={() => finishing.mutate()}
        />
      }>
      <RowGroup>
        <View className="gap-2 px-4 pb-4 pt-3">
          <Text variant="subheading">{progressText}</Text>
          <ProgressBar fraction={doneCount / steps.length} accessibilityLabel={progressText} />
        </View>
        {steps.map(({ name, icon, href, isDone }) => (
          <NavigationRow
            key={name}
            icon={isDone ? Check : icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`team.setup.${name}.title`)}
            subtitle={t(isDone ? 'team.setup.completed' : `team.setup.${name}.message`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
