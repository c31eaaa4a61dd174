import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

interface CardProps extends PropsWithChildren {
  readonly hasError?: boolean;
  readonly className?: string;
}

/** A bordered surface with a padding of 16 and a gap of 12 between its children. */
export function Card({ hasError = false, className = '', children }: CardProps) {
  return (
    <View
      className={`gap-3 rounded-group border bg-surface p-4 ${hasError ? 'border-error' : 'border-border'} ${className}`}>
      {children}
    </View>
  );
}

export function Divider() {
  return <View className="h-px bg-border" />;
}

interface RowGroupProps extends PropsWithChildren {
  /** Omits the border, for a group inside another. */
  readonly isNested?: boolean;
}

/** A bordered surface without padding that draws a divider between its children. */
export function RowGroup({ isNested = false, children }: RowGroupProps) {
  return (
    <View
      className={isNested ? '' : 'overflow-hidden rounded-group border border-border bg-surface'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}
