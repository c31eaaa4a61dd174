import type { PointerEvent } from 'react';

import type { SignaturePadProps } from '@/device/signaturePad';

const PIXEL_RATIO = 2;

function resizeToLayout(canvas: HTMLCanvasElement | null) {
  if (!canvas) return;
  canvas.width = canvas.clientWidth * PIXEL_RATIO;
  canvas.height = canvas.clientHeight * PIXEL_RATIO;
}

/** Draws on a canvas, as the phone's pad does inside its WebView. */
export function SignaturePad({ inkColor, onChange }: SignaturePadProps) {
  function extendStroke({
    currentTarget: canvas,
    nativeEvent,
    pointerId,
  }: PointerEvent<HTMLCanvasElement>) {
    const context = canvas.getContext('2d');
    if (!context || !canvas.hasPointerCapture(pointerId)) return;
    Object.assign(context, {
      strokeStyle: inkColor,
      lineWidth: 2.5 * PIXEL_RATIO,
      lineCap: 'round',
      lineJoin: 'round',
    });
    context.lineTo(nativeEvent.offsetX * PIXEL_RATIO, nativeEvent.offsetY * PIXEL_RATIO);
    context.stroke();
  }

  function startStroke(event: PointerEvent<HTMLCanvasElement>) {
    event.currentTarget.setPointerCapture(event.pointerId);
    event.currentTarget.getContext('2d')?.beginPath();
    extendStroke(event);
  }

  return (
    <canvas
      ref={resizeToLayout}
      style={{ width: '100%', height: '100%', touchAction: 'none' }}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onLostPointerCapture={({ currentTarget }) => onChange(currentTarget.toDataURL('image/png'))}
    />
  );
}
