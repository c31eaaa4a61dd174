import { base64 } from '@scure/base';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

const PNG_FIRST_BYTE = 0x89;

interface PrivateImageProps {
  /** A JPEG or PNG. */
  readonly bytes: Uint8Array;
  readonly label: string;
  readonly fit?: 'cover' | 'contain';
}

/** An image that fills its parent and never enters the phone's image caches. */
export function PrivateImage({ bytes, label, fit = 'contain' }: PrivateImageProps) {
  const uri = `data:image/${bytes[0] === PNG_FIRST_BYTE ? 'png' : 'jpeg'};base64,${base64.encode(bytes)}`;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      cachePolicy="none"
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
