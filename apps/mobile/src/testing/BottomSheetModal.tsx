import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';

interface BottomSheetModalProps extends PropsWithChildren {
  readonly ref: Ref<{ present: () => void; dismiss: () => void }>;
  readonly onDismiss: () => void;
}

/** Replaces the library's mock, which renders a sheet's content even while it is closed. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));

  return isPresented ? children : null;
}
