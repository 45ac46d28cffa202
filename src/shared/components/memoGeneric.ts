import {memo, type ReactNode} from 'react';

/** `memo` for a generic component, whose type parameters `memo`'s own signature would lose. */
export function memoGeneric<Props extends object>(
  Component: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  return memo(Component);
}
