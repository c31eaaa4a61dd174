import type { LucideIcon } from 'lucide-react-native';

export interface Option<Value extends string> {
  readonly value: Value;
  readonly label: string;
  /** Shown only in sheets. */
  readonly description?: string;
  /** Shown only in sheets. */
  readonly icon?: LucideIcon;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value extends string> {
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: NoInfer<Value>) => void;
}
