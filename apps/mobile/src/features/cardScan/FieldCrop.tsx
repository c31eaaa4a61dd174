import type { FieldName } from '@miyar/id-ocr';
import { View } from 'react-native';

import { PrivateImage } from '@/features/identity';
import { useTranslation } from '@/i18n';

import type { DocumentScan } from './scan';

const MAX_WIDTH = 270;
const MAX_HEIGHT = 52;

/** The upright part of the photo from which a field was read. Renders nothing if it was not found. */
export function FieldCrop({
  scan,
  field,
}: {
  readonly scan: DocumentScan;
  readonly field: FieldName;
}) {
  const { t } = useTranslation();
  const location = scan.document.fieldLocations[field];
  const capture = location && scan.captures[location.side];
  if (!capture) return null;

  const { box } = location;
  const cropWidth = box.width + box.height;
  const cropHeight = box.height * 1.4;
  const scale = Math.min(MAX_WIDTH / cropWidth, MAX_HEIGHT / cropHeight);

  return (
    <View
      className="items-center justify-center overflow-hidden rounded-control"
      style={{ width: cropWidth * scale, height: cropHeight * scale }}>
      {/* This view has no size and marks the centre of the box, around which the photo turns. */}
      <View style={{ transform: [{ rotate: `${-box.angle}rad` }] }}>
        <View
          className="absolute"
          style={{
            left: -box.centerX * scale,
            top: -box.centerY * scale,
            width: capture.width * scale,
            height: capture.height * scale,
          }}>
          <PrivateImage bytes={capture.jpeg} label={t('cardScan.fieldCrop')} />
        </View>
      </View>
    </View>
  );
}
