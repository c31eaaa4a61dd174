import ImageOff from 'lucide-react-native/icons/image-off';
import { View } from 'react-native';

import type { FileKind } from '@/api';
import { Icon, Spinner } from '@/components';
import { PrivateImage } from '@/features/identity';
import { useTranslation } from '@/i18n';

import { useVerificationFile } from './queries';

interface RecordImageProps {
  readonly id: string;
  readonly kind: FileKind;
  readonly sha256: string;
  readonly fit?: 'cover' | 'contain';
}

/** Downloads one image of a record and fills its parent with it. */
export function RecordImage({ id, kind, sha256, fit }: RecordImageProps) {
  const { t } = useTranslation();
  const { data, isFetching } = useVerificationFile(id, kind, sha256);
  if (data) return <PrivateImage bytes={data} label={t(`identity.files.${kind}`)} fit={fit} />;
  return (
    <View className="flex-1 items-center justify-center">
      {isFetching ? (
        <Spinner />
      ) : (
        <View accessible role="img" aria-label={t('common.loadFailed')}>
          <Icon icon={ImageOff} size={24} color="textTertiary" />
        </View>
      )}
    </View>
  );
}
