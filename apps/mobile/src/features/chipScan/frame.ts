import type { ComponentType, ReactNode } from 'react';

export interface FrameProps {
  readonly children: ReactNode;
  readonly footer?: ReactNode;
  readonly onBack?: () => void;
  /** Makes Back ask before it discards typed text. */
  readonly hasChanges?: boolean;
}

/** The screen around each view of the flow. The wizard supplies it. */
export type FrameComponent = ComponentType<FrameProps>;
