import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';

import type { Verification } from '@/api';
import { Icon, Pressable, Tag, Text } from '@/components';
import { ChipTag } from '@/features/chip';
import { formatFullName } from '@/features/identity';
import { ScreeningTag } from '@/features/sanctions';
import { maskNationalId } from '@/format';
import { useTranslation } from '@/i18n';

import { RecordImage } from './RecordImage';

export function DetailHeader({ verification }: { readonly verification: Verification }) {
  const { t } = useTranslation();
  const { identity, images, form } = verification.fields;
  return (
    <View className="flex-row items-center gap-4">
      <View className="h-[90px] w-[72px] overflow-hidden rounded-tile bg-surfaceMuted">
        {images?.portrait ? (
          <RecordImage id={verification.id} kind="portrait" sha256={images.portrait} fit="cover" />
        ) : (
          <View className="flex-1 items-center justify-center">
            <Icon icon={UserRound} size={36} color="textTertiary" />
          </View>
        )}
      </View>
      <View className="flex-1 gap-1">
        <Text role="heading" variant="heading">
          {formatFullName(identity)}
        </Text>
        {identity.national_id !== undefined && (
          <MaskedNationalId nationalId={identity.national_id} />
        )}
        <View className="flex-row flex-wrap gap-1.5">
          {verification.method === 'ocr' && (
            <Tag icon={ScanLine} label={t(`identity.documentTypes.${identity.document_type}`)} />
          )}
          <ChipTag verification={verification} />
          <ScreeningTag verification={verification} />
          {verification.is_card_expired && (
            <Tag icon={TriangleAlert} tone="error" label={t('verifications.cardExpired')} />
          )}
          {form?.is_pep && (
            <Tag
              icon={TriangleAlert}
              tone="warning"
              label={t('verifications.politicallyExposed')}
            />
          )}
        </View>
      </View>
    </View>
  );
}

/** Hides the middle digits from people who can see the screen, until it is tapped. */
function MaskedNationalId({ nationalId }: { readonly nationalId: string }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Pressable
      aria-label={isRevealed ? nationalId : t('verifications.showNationalId')}
      onPress={() => setIsRevealed(!isRevealed)}
      className="-my-2.5 min-h-11 flex-row items-center gap-2 self-start">
      <Text color="textSecondary" isMonospaced>
        {isRevealed ? nationalId : maskNationalId(nationalId)}
      </Text>
      <Icon icon={isRevealed ? EyeOff : Eye} size={16} color="textTertiary" />
    </Pressable>
  );
}
