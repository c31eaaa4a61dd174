import { base64 } from '@scure/base';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const PNG_FIRST_BYTE = 0x89;

/** Several field crops show one photo, and encoding it blocks the JavaScript thread. */
const dataUrlCache = new WeakMap<Uint8Array, string>();

function getDataUrl(bytes: Uint8Array): string {
  const mediaType = bytes[0] === PNG_FIRST_BYTE ? 'image/png' : 'image/jpeg';
  const dataUrl = dataUrlCache.get(bytes) ?? `data:${mediaType};base64,${base64.encode(bytes)}`;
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
