import { useRef } from 'react';
import SignatureView, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { SignaturePadProps } from '../signaturePad';

const WEB_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none; box-shadow: none; background: transparent;
  }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ inkColor, onChange }: SignaturePadProps) {
  const viewRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureView
      ref={viewRef}
      penColor={inkColor}
      // A constant width keeps the stroke's speed out of the image.
      minWidth={1.25}
      maxWidth={1.25}
      // On Android this keeps the surrounding scroll view from taking over a stroke.
      nestedScrollEnabled
      webStyle={WEB_STYLE}
      onEnd={() => viewRef.current?.readSignature()}
      onOK={onChange}
    />
  );
}
