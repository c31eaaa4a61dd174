import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { FileKind, Verification } from '@/api';
import { ErrorNotice, Pressable, Sheet, useDisclosure } from '@/components';
import { SignedFormView } from '@/features/kycForm';
import { useTranslation } from '@/i18n';
import { ThemeScope } from '@/theme';

import { useVerificationFile } from './queries';
import { RecordImage } from './RecordImage';

const PHOTO_KINDS = ['card_front', 'card_back'] as const;

interface ImagesProps {
  readonly verification: Verification;
}

/** Thumbnails of the card and the signature, which open the photos and the signed form. */
export function RecordImages({ verification }: ImagesProps) {
  const { images, form } = verification.fields;
  if (!images?.card_front && !form) return null;
  return (
    <View className="flex-row gap-2">
      <CardPhotos verification={verification} />
      <SignedForm verification={verification} />
    </View>
  );
}

function CardPhotos({ verification: { id, fields } }: ImagesProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const photos = PHOTO_KINDS.flatMap((kind) => {
    const sha256 = fields.images?.[kind];
    return sha256 ? { id, kind, sha256 } : [];
  });
  if (!photos[0]) return null;

  return (
    <>
      <Thumbnail label={t('verifications.cardPhotos')} onPress={sheet.open}>
        <RecordImage {...photos[0]} fit="cover" />
      </Thumbnail>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('verifications.cardPhotos')}>
        {photos.map((photo) => (
          <View key={photo.kind} className="gap-2">
            <View
              className="overflow-hidden rounded-group bg-surfaceMuted"
              style={{ aspectRatio: 4 / 3 }}>
              <RecordImage {...photo} />
            </View>
            <DownloadError {...photo} />
          </View>
        ))}
      </Sheet>
    </>
  );
}

function SignedForm({ verification: { id, fields, signed_form } }: ImagesProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  if (!fields.form || !signed_form) return null;

  const file = { id, kind: 'signature', sha256: fields.form.signature_hash } as const;
  return (
    <>
      <Thumbnail label={t('verifications.signedForm')} onPress={sheet.open}>
        <RecordImage {...file} />
      </Thumbnail>
      <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={signed_form.text.title}>
        <DownloadError {...file} />
        <SignedFormView
          form={signed_form}
          answers={fields.form}
          identity={fields.identity}
          signature={<RecordImage {...file} />}
        />
      </Sheet>
    </>
  );
}

function DownloadError({
  id,
  kind,
  sha256,
}: {
  readonly id: string;
  readonly kind: FileKind;
  readonly sha256: string;
}) {
  const { error, refetch } = useVerificationFile(id, kind, sha256);
  return <ErrorNotice error={error} onRetry={() => void refetch()} />;
}

/** Stays light in dark mode, because a signature is dark ink on a transparent background. */
function Thumbnail({
  label,
  onPress,
  children,
}: PropsWithChildren<{ readonly label: string; readonly onPress: () => void }>) {
  return (
    <Pressable
      aria-label={label}
      onPress={onPress}
      className="h-28 flex-1 rounded-group border border-border bg-surface p-2">
      <ThemeScope scheme="light" className="flex-1">
        <View className="flex-1 overflow-hidden rounded-tile bg-surface">{children}</View>
      </ThemeScope>
    </Pressable>
  );
}
