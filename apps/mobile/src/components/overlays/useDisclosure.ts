import { useState } from 'react';

/** Holds the open state of a sheet or a collapsible section. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
