import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Modal, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { answerConfirmation, useConfirmationStore } from '@/feedback/confirmation';
import { useTranslation } from '@/i18n';
import { durationsMs, ThemeScope } from '@/theme';

import { IconTile } from '../content/IconTile';
import { Text } from '../content/Text';
import { Button } from '../controls/Button';

/** Renders the dialog of `requestConfirmation`. The root layout mounts it once. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore(({ queue }) => queue[0]);

  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel, kind } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that is presented while the previous one is still animating out.
      animationType="none"
      onRequestClose={() => answerConfirmation(false)}>
      <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={{ flex: 1 }}>
        <ThemeScope className="flex-1">
          <View className="flex-1 items-center justify-center bg-backdrop px-6 py-16">
            <View
              role="alertdialog"
              aria-label={title}
              className="max-h-full w-full max-w-sm gap-6 rounded-card border border-border bg-surface p-6">
              <ScrollView
                className="grow-0"
                alwaysBounceVertical={false}
                contentContainerClassName="gap-2">
                {kind === 'warning' && (
                  <View className="mb-2">
                    <IconTile icon={TriangleAlert} tone="warning" size="large" />
                  </View>
                )}
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {message !== undefined && <Text color="textSecondary">{message}</Text>}
              </ScrollView>
              <View className="gap-2">
                <Button
                  label={confirmLabel}
                  variant={kind === 'destructive' ? 'destructive' : 'primary'}
                  onPress={() => answerConfirmation(true)}
                />
                <Button
                  label={cancelLabel ?? t('common.cancel')}
                  variant="secondary"
                  onPress={() => answerConfirmation(false)}
                />
              </View>
            </View>
          </View>
        </ThemeScope>
      </Animated.View>
    </Modal>
  );
}
