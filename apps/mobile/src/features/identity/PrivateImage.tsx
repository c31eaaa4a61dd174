import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { encodeBase64 } from '@/format';

const PNG_FIRST_BYTE = 0x89;

/** Several field crops show one photo, which is encoded once. */
const dataUrlCache = new WeakMap<Uint8Array, string>();

function getDataUrl(bytes: Uint8Array): string {
  const mediaType = bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
  const dataUrl = dataUrlCache.get(bytes) ?? `data:${mediaType};base64,${encodeBase64(bytes)}`;
  dataUrlCache.set(bytes, dataUrl);
  return dataUrl;
}

interface PrivateImageProps {
  /** A JPEG or PNG. */
  readonly bytes: Uint8Array;
  readonly label: string;
  readonly fit?: 'cover' | 'contain';
}

/** An image that fills its parent and never enters the phone's image caches. */
export function PrivateImage({ bytes, label, fit = 'contain' }: PrivateImageProps) {
  return (
    <Image
      source={{ uri: getDataUrl(bytes) }}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
